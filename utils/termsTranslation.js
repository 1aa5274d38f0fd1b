import { getLanguage } from '../locales';

/**
 * Returns the text of `terms` to display: its translation into the app's language, or else the
 * original, which has no `language`. Terms that an earlier release cached have no `translations`.
 *
 * @returns {{ body: string, language?: string }}
 */
export const selectTermsText = ({ body, translations = [] }) =>
  translations.find(({ language }) => language === getLanguage()) ?? { body };
