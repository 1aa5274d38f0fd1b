import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text literally, so HTML escaping would corrupt it.
  interpolation: { escapeValue: false },
});

export default i18n;
