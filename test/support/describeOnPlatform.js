import { Platform } from 'react-native';

/** Defines a suite only under the Jest preset of `platform`. */
export const describeOnPlatform = (platform, name, defineTests) => {
  if (Platform.OS === platform) describe(`${name} on ${platform}`, defineTests);
};
