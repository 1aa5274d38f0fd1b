import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';

import { map } from '../../services/device/map';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { android: true, ios: false } } },
}));

// Only the native views are replaced: react-native-map-clustering and supercluster run unmocked.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const NativeMapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('MapView', props);
  };
  return { __esModule: true, default: NativeMapView, Marker: 'Marker', PROVIDER_GOOGLE: 'google' };
});

const SITE_REGION = { latitude: 51.38, longitude: 0.54, latitudeDelta: 0.05, longitudeDelta: 0.05 };
const YARD_REGION = { ...SITE_REGION, latitudeDelta: 0.0005, longitudeDelta: 0.0005 };
const PINS = [
  { id: 'wall', lat: 51.38, lng: 0.54 },
  { id: 'drain', lat: 51.3802, lng: 0.5402 },
  { id: 'gate', lat: 51.395, lng: 0.555 },
];

const DEFAULT_PROPS = {
  initialRegion: SITE_REGION,
  pins: PINS,
  renderMarker: (pins, isSelected) => <Text>{isSelected ? 'selected' : pins.length}</Text>,
  getMarkerLabel: (pins) =>
    pins
      .map(({ id }) => id)
      .sort()
      .join('+'),
  onRegionChange: () => {},
};

const renderMap = (props) => render(<map.MapView {...DEFAULT_PROPS} {...props} />);
const getNativeMap = () => screen.UNSAFE_getByType('MapView');
const listMarkerLabels = () =>
  screen
    .UNSAFE_getAllByType('Marker')
    .map(({ props }) => props.accessibilityLabel)
    .sort();

beforeEach(() => jest.useFakeTimers());

describe('map', () => {
  it('is configured only when the build has a key for the platform', () => {
    expect(map.isConfigured).toBe({ android: true, ios: false }[Platform.OS]);
  });

  it('draws with Google Maps', () => {
    renderMap();

    expect(getNativeMap().props.provider).toBe('google');
  });

  it('clusters neighbouring pins', () => {
    renderMap();

    expect(listMarkerLabels()).toEqual(['drain+wall', 'gate']);
  });

  it('separates a cluster after zooming in', () => {
    renderMap();

    fireEvent(getNativeMap(), 'regionChangeComplete', YARD_REGION);

    expect(listMarkerLabels()).toEqual(['drain', 'wall']);
  });

  it('passes the pins of a pressed cluster', () => {
    const onMarkerPress = jest.fn();
    renderMap({ onMarkerPress });

    fireEvent.press(screen.getByLabelText('drain+wall'));

    expect(onMarkerPress).toHaveBeenCalledWith(expect.arrayContaining([PINS[0], PINS[1]]));
  });

  it('redraws the selected pin', () => {
    renderMap();
    act(() => jest.runOnlyPendingTimers());

    screen.rerender(<map.MapView {...DEFAULT_PROPS} selectedPinId="gate" />);

    expect(screen.getByLabelText('gate')).toHaveTextContent('selected');
    expect(screen.getByLabelText('gate')).toHaveProp('tracksViewChanges', true);
  });

  it('stops rasterizing a marker that has been drawn', () => {
    renderMap();

    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByLabelText('gate')).toHaveProp('tracksViewChanges', false);
  });

  it('mounts fewer than 200 markers for 5,000 pins', () => {
    const pins = Array.from({ length: 5000 }, (_, index) => ({
      id: String(index),
      lat: 51.36 + (index % 100) * 0.0004,
      lng: 0.52 + Math.floor(index / 100) * 0.0008,
    }));

    renderMap({ pins });

    expect(listMarkerLabels().length).toBeLessThan(200);
  });

  it('reports the region of a map without pins', () => {
    const onRegionChange = jest.fn();
    renderMap({ pins: undefined, onRegionChange });

    fireEvent(getNativeMap(), 'regionChangeComplete', YARD_REGION);

    expect(onRegionChange).toHaveBeenCalledWith(YARD_REGION);
  });

  it('animates to a requested region', () => {
    const ref = createRef();
    renderMap({ ref });

    ref.current.showRegion(YARD_REGION);

    expect(mockAnimateToRegion).toHaveBeenCalledWith(YARD_REGION, 300);
  });
});
