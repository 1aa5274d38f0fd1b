import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import i18n from '../../../locales';
import { listKeyPatterns } from './listKeyPatterns';

const TRANSLATED_LANGUAGES = ['pt-BR', 'es'];
const LANGUAGES = ['en', ...TRANSLATED_LANGUAGES];
const SOURCE_DIRECTORIES = ['components', 'hooks', 'navigation', 'screens', 'stores', 'utils'];
const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

const listFiles = (directory, extension) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));

const flattenEntries = (value, prefix) =>
  Object.entries(value).flatMap(([name, child]) =>
    typeof child === 'string'
      ? [[prefix + name, child]]
      : flattenEntries(child, `${prefix}${name}.`),
  );

/** Returns every text in the JSON files of `language`, by `namespace:key`. */
const loadTexts = (language) =>
  Object.fromEntries(
    listFiles(`locales/${language}`, '.json').flatMap((file) =>
      flattenEntries(JSON.parse(readFileSync(file, 'utf8')), `${path.basename(file, '.json')}:`),
    ),
  );

const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX, '');
const listMissing = (expectedKeys, keys) => expectedKeys.filter((key) => !keys.includes(key));
const listPlaceholders = (text) => (text.match(/{{.+?}}/g) ?? []).sort().join(' ');

const englishTexts = loadTexts('en');
const englishKeys = Object.keys(englishTexts);
const englishBaseKeys = englishKeys.map(removePluralSuffix);
const pluralBaseKeys = englishKeys.filter((key) => PLURAL_SUFFIX.test(key)).map(removePluralSuffix);
const namespaces = Object.keys(i18n.getDataByLanguage('en'));

describe.each(TRANSLATED_LANGUAGES)('the %s translation', (language) => {
  const texts = loadTexts(language);
  const keys = Object.keys(texts);

  it('has every English key', () => {
    expect(listMissing(englishKeys, keys)).toEqual([]);
  });

  it('has no key that English lacks', () => {
    expect(listMissing(keys.map(removePluralSuffix), englishBaseKeys)).toEqual([]);
  });

  it('registers every namespace', () => {
    expect(Object.keys(i18n.getDataByLanguage(language))).toEqual(namespaces);
  });

  it('has the placeholders of the English texts', () => {
    const getEnglishText = (key) =>
      englishTexts[key] ?? englishTexts[`${removePluralSuffix(key)}_other`] ?? '';

    const differingKeys = keys.filter(
      (key) => listPlaceholders(texts[key]) !== listPlaceholders(getEnglishText(key)),
    );

    expect(differingKeys).toEqual([]);
  });
});

describe.each(LANGUAGES)('the %s texts', (language) => {
  const texts = loadTexts(language);
  const keys = Object.keys(texts);

  it('have every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = pluralBaseKeys.flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(listMissing(expectedKeys, keys)).toEqual([]);
  });

  it('use typographic apostrophes and quotation marks', () => {
    expect(keys.filter((key) => /['"]/.test(texts[key]))).toEqual([]);
  });
});

it('overrides only existing keys for US English', () => {
  expect(listMissing(Object.keys(loadTexts('en-US')), englishKeys)).toEqual([]);
});

describe('the keys in the source code', () => {
  const isDefined = (keyPattern) => {
    const pattern = new RegExp(`^${keyPattern.replaceAll('.', '\\.').replaceAll('*', '.+')}$`);
    return englishBaseKeys.some((key) => pattern.test(key));
  };

  it('are found in calls, conditions, constants and templates', () => {
    const source = `
      const { t } = useTranslation('map');
      const titleKey = 'title';
      const row = { labelKey: 'team:title' };
      t(mode === 'list' ? titleKey : \`empty.\${name}\`);`;

    expect(listKeyPatterns(source, ['team'])).toEqual(['team:title', 'map:title', 'map:empty.*']);
  });

  it('all have an English text', () => {
    const undefinedKeys = SOURCE_DIRECTORIES.flatMap((directory) =>
      listFiles(directory, '.js'),
    ).flatMap((file) =>
      listKeyPatterns(readFileSync(file, 'utf8'), namespaces)
        .filter((keyPattern) => !isDefined(keyPattern))
        .map((keyPattern) => `${file}: ${keyPattern}`),
    );

    expect(undefinedKeys).toEqual([]);
  });
});

describe.each(TRANSLATED_LANGUAGES)('the server’s %s translation', (language) => {
  /** Lists the attributes and variables of each Fluent message, by the message's id. */
  const describeMessages = (directory) =>
    Object.fromEntries(
      listFiles(directory, '.ftl')
        .flatMap((file) => readFileSync(file, 'utf8').split(/^(?=[\w-]+ =|#)/m))
        .filter((entry) => /^[\w-]+ =/.test(entry))
        .map((message) => [
          message.split(' ')[0],
          [...new Set(message.match(/\.[\w-]+(?= =)|\$[\w-]+/g))].sort(),
        ]),
    );

  it.each(readdirSync('server/locales'))('of %s has the English messages and variables', (name) => {
    expect(describeMessages(`server/locales/${name}/${language}`)).toEqual(
      describeMessages(`server/locales/${name}/en`),
    );
  });
});
