import LocationPickerScreen from '../screens/map/LocationPickerScreen';

export default [
  // The back swipe would compete with panning the map.
  { name: 'LocationPicker', component: LocationPickerScreen, options: { gestureEnabled: false } },
];
