import i18n, { applyDeviceLocales, getLanguage } from '../../../locales';
import { formatDateRange, formatDateTime } from '../../../utils/formatDate';

const parseLocale = (languageTag) => {
  const [languageCode, regionCode = null] = languageTag.split('-');
  return { languageCode, regionCode };
};

const applyLanguageTags = (...languageTags) => applyDeviceLocales(languageTags.map(parseLocale));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00') }));

describe('the language', () => {
  it.each([
    [['pt-BR'], 'pt-BR', 'Salvar'],
    [['pt-PT'], 'pt-BR', 'Salvar'],
    [['pt'], 'pt-BR', 'Salvar'],
    [['es-419'], 'es', 'Guardar'],
    [['en-US', 'es-US'], 'en', 'Save'],
    [['ca-ES', 'es-ES', 'en-GB'], 'es', 'Guardar'],
    [['de-DE'], 'en', 'Save'],
  ])('for the device languages %j is %s', (languageTags, expectedLanguage, expectedText) => {
    applyLanguageTags(...languageTags);

    expect([getLanguage(), i18n.t('actions.save')]).toEqual([expectedLanguage, expectedText]);
  });
});

describe('a count', () => {
  it.each([
    ['en-US', 1, '1 photo'],
    ['en-US', 12_500, '12,500 photos'],
    ['pt-BR', 0, '0 fotos'],
    ['pt-BR', 1, '1 foto'],
    ['pt-BR', 12_500, '12.500 fotos'],
    ['pt-BR', 1_000_000, '1.000.000 de fotos'],
    ['es-ES', 12_500, '12.500 fotos'],
    ['es-MX', 12_500, '12,500 fotos'],
  ])('in %s of %i reads %s', (languageTag, count, expectedText) => {
    applyLanguageTags(languageTag);

    expect(i18n.t('reports:photoCount', { count })).toBe(expectedText);
  });
});

describe('a count without Intl.PluralRules, as on Hermes', () => {
  beforeEach(() => {
    const { NumberFormat, getCanonicalLocales } = Intl;
    jest.replaceProperty(global, 'Intl', { NumberFormat, getCanonicalLocales });
    i18n.services.pluralResolver.clearCache();
  });

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['en-GB', 1, '1 photo'],
    ['pt-BR', 0, '0 fotos'],
    ['pt-BR', 1, '1 foto'],
    ['pt-BR', 2, '2 fotos'],
    ['es-MX', 1_000_000, '1,000,000 fotos'],
  ])('in %s of %i reads %s', (languageTag, count, expectedText) => {
    applyLanguageTags(languageTag);

    expect(i18n.t('reports:photoCount', { count })).toBe(expectedText);
  });
});

describe('dates', () => {
  it.each([
    ['en-GB', '8 Jan 2027, 14:05'],
    ['en-US', 'Jan 8, 2027, 2:05 PM'],
    ['pt-BR', '08/01/2027, 14:05'],
    ['es-MX', '8 ene 2027, 14:05'],
  ])('formats a time in %s as %s', (languageTag, expectedText) => {
    applyLanguageTags(languageTag);

    expect(formatDateTime('2027-01-08T14:05:00')).toBe(expectedText);
  });

  it.each([
    ['en-US', '2027', 'Feb 8–12'],
    ['en-US', '2026', 'Feb 8–12, 2026'],
    ['pt-BR', '2027', '8–12 fev'],
    ['es-ES', '2026', '8–12 feb 2026'],
  ])('formats a range in %s of %s as %s', (languageTag, year, expectedText) => {
    applyLanguageTags(languageTag);

    expect(formatDateRange(`${year}-02-08`, `${year}-02-12`)).toBe(expectedText);
  });
});
