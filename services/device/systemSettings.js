import { Linking } from 'react-native';

export const systemSettings = {
  openSettings: () => Linking.openSettings(),
};
