import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export const deviceInfo = {
  getDeviceName: () => Constants.deviceName ?? Platform.OS,
  /** Returns an IANA time zone name. */
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  /** Returns a BCP 47 language tag. */
  getLanguageTag: () => getLocales()[0].languageTag,
  /** Returns `[{ languageCode, regionCode }]` for the user's languages, in preference order. */
  listLocales: () => getLocales(),
};
