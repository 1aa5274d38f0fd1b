import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import enUS from './en-US';
import es from './es';
import ptBR from './pt-BR';

const DEFAULT_LANGUAGE = 'en';
// The values are also the server's names for these languages.
const LANGUAGES_BY_CODE = { en: 'en', es: 'es', pt: 'pt-BR' };

const i18n = createInstance().use(initReactI18next);

i18n.init({
  resources: { en, 'en-US': enUS, es, 'pt-BR': ptBR },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: { pt: ['pt-BR', DEFAULT_LANGUAGE], default: [DEFAULT_LANGUAGE] },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text literally, so HTML escaping would corrupt it.
  interpolation: { escapeValue: false },
});

/**
 * Switches to the first of `locales` whose language is translated, or to English. The region is
 * kept, because it selects the number format.
 *
 * @param {{ languageCode: string | null, regionCode: string | null }[]} locales In preference order.
 */
export const applyDeviceLocales = (locales) => {
  const { languageCode = DEFAULT_LANGUAGE, regionCode } =
    locales.find((locale) => locale.languageCode in LANGUAGES_BY_CODE) ?? {};
  i18n.changeLanguage(regionCode ? `${languageCode}-${regionCode}` : languageCode);
};

/** Returns the language of the displayed text: `en`, `es` or `pt-BR`. */
export const getLanguage = () => LANGUAGES_BY_CODE[i18n.language.split('-')[0]];

export default i18n;
