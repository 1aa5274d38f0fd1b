import { canSeparatePins, computeBoundingRegion } from '../../../utils/mapRegion';

const TOWN_REGION = { latitude: 51, longitude: 1, latitudeDelta: 0.1, longitudeDelta: 0.1 };
const WALL = { lat: 51, lng: 1 };
const DRAIN = { lat: 51.0001, lng: 1.0001 };

describe('computeBoundingRegion', () => {
  it('contains every point with a margin', () => {
    const region = computeBoundingRegion([
      { lat: 10, lng: -20 },
      { lat: 20, lng: 0 },
    ]);

    expect(region).toEqual({ latitude: 15, longitude: -10, latitudeDelta: 16, longitudeDelta: 32 });
  });

  it('has a non-zero size for one point', () => {
    expect(computeBoundingRegion([WALL]).latitudeDelta).toBeCloseTo(0.0005, 6);
  });

  it('does not exceed the world for points on several continents', () => {
    const region = computeBoundingRegion([
      { lat: -60, lng: -150 },
      { lat: 60, lng: 150 },
    ]);

    expect(region).toMatchObject({ latitudeDelta: 140, longitudeDelta: 340 });
  });
});

describe('canSeparatePins', () => {
  it('is true for distinct positions in a wide region', () => {
    expect(canSeparatePins([WALL, DRAIN], TOWN_REGION)).toBe(true);
  });

  it('is false for coincident pins', () => {
    expect(canSeparatePins([WALL, WALL], TOWN_REGION)).toBe(false);
  });

  it('is false once the region fits the pins', () => {
    expect(canSeparatePins([WALL, DRAIN], computeBoundingRegion([WALL, DRAIN]))).toBe(false);
  });
});
