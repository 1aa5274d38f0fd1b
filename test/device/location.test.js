import * as Location from 'expo-location';

import { location } from '../../services/device/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  watchPositionAsync: jest.fn(),
}));

describe('location', () => {
  it('reads the foreground permission without a prompt', async () => {
    expect(await location.getPermission()).toEqual({ status: 'undetermined' });
  });

  it('requests the foreground permission', async () => {
    expect(await location.requestPermission()).toEqual({ status: 'granted' });
  });

  it('passes on each position with its accuracy and timestamp', async () => {
    const listener = jest.fn();
    await location.watchPosition(listener);

    Location.watchPositionAsync.mock.lastCall[1]({
      coords: { latitude: 51.4, longitude: 0.5, accuracy: 4 },
      timestamp: 1000,
    });

    expect(listener).toHaveBeenCalledWith({
      lat: 51.4,
      lng: 0.5,
      accuracyM: 4,
      isLocationMocked: false,
      timestamp: 1000,
    });
  });

  it('flags a position that the system reports as mocked', async () => {
    const listener = jest.fn();
    await location.watchPosition(listener);

    Location.watchPositionAsync.mock.lastCall[1]({ coords: {}, mocked: true });

    expect(listener.mock.lastCall[0].isLocationMocked).toBe(true);
  });

  it('does not require the network location provider', async () => {
    await location.watchPosition(jest.fn());

    expect(Location.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  });

  it('removes the subscription on unsubscribe', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const unsubscribe = await location.watchPosition(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
