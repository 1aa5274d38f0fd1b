import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';

// eslint-disable-next-line import/no-named-as-default-member -- `use` would read as a React hook.
i18next.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text literally, so HTML escaping would corrupt it.
  interpolation: { escapeValue: false },
});

export default i18next;
