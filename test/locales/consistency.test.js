// Keeps every language in step with English and with the native configuration.
import appConfig from '../../app.json';
import { createTranslator, LANGUAGES } from '../../locales/index.js';
import { getTextEntries, getUniqueKeys } from './textEntries.js';

const ENGLISH_ENTRIES = getTextEntries('en');
const ENGLISH_TEXTS = new Map(ENGLISH_ENTRIES.map(({ key, text }) => [key, text]));

const isPlural = ({ pluralCategory }) => pluralCategory !== undefined;
const getPlaceholders = (text) => (text.match(/\{\{.*?\}\}/g) ?? []).sort().join();

describe.each(Object.keys(LANGUAGES))('%s', (language) => {
  const entries = getTextEntries(language);

  test('has the English keys', () => {
    expect(getUniqueKeys(entries)).toEqual(getUniqueKeys(ENGLISH_ENTRIES));
  });

  test('has exactly its plural categories for each plural key', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedForms = getUniqueKeys(ENGLISH_ENTRIES.filter(isPlural)).flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`),
    );
    const forms = entries.filter(isPlural).map((entry) => `${entry.key}_${entry.pluralCategory}`);
    expect(forms.sort()).toEqual(expectedForms.sort());
  });

  test('has the English placeholders and their formats in each text', () => {
    const mismatches = entries.filter(
      ({ key, text }) => getPlaceholders(text) !== getPlaceholders(ENGLISH_TEXTS.get(key) ?? ''),
    );
    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect(entries.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  test.each([
    ['setup.scan.message', 'common.send'],
    ['about.privacy.message', 'common.send'],
    ['pinPractice.forgotten.message', 'forgotPin.title'],
    ['forgotPin.biometricHint', 'settings.title'],
    ['register.resendHint', 'register.resend'],
    ['errors.httpRefused', 'settings.allowHttp.title'],
  ])('%s quotes the label %s', (textKey, labelKey) => {
    const { t } = createTranslator(language);
    expect(t(textKey)).toContain(t(labelKey));
  });
});

test('no Korean particle depends on the last sound of an interpolated value', () => {
  const variableParticle = /\}\}’?(?:[은는이가을를과와로]|으로)/;
  expect(getTextEntries('ko').filter(({ text }) => variableParticle.test(text))).toEqual([]);
});

describe('app.json', () => {
  const { plugins, locales } = appConfig.expo;
  const [, { supportedLocales }] = plugins.find((plugin) => plugin[0] === 'expo-localization');

  test('declares each language as a supported locale', () => {
    const languages = supportedLocales.map((locale) => new Intl.Locale(locale).language);
    expect(languages.sort()).toEqual(Object.keys(LANGUAGES).sort());
  });

  test('has permission texts for each supported locale', () => {
    expect(['en', ...Object.keys(locales)].sort()).toEqual([...supportedLocales].sort());
  });
});
