// Language selection, plurals, dates and interpolation.
import { subDays } from 'date-fns/subDays';

import { createTranslator, LANGUAGES, selectLanguage } from '../../locales/index.js';
import { describeError } from '../../utils/describeError.js';
import { formatDateTime, formatDay, formatTimeAgo } from '../../utils/formatDate.js';

const PLURAL_CASES = [
  ['en', 1, '1 account'],
  ['en', 12_345, '12,345 accounts'],
  ['ko', 1, '계정 1개'],
  ['ja', 1, '1件のアカウント'],
  ['zh', 12_345, '12,345 个账户'],
  ['es', 0, '0 cuentas'],
  ['es', 1, '1 cuenta'],
  ['es', 12_345, '12.345 cuentas'],
  ['es', 1_000_000, '1.000.000 cuentas'],
];

test.each([
  [['system', 'fr', 'ja', 'en'], 'ja'],
  [['es', 'ko'], 'es'],
  [['system', 'fr', null], 'en'],
])('the preferences %j select %s', (preferredCodes, expected) => {
  expect(selectLanguage(preferredCodes)).toBe(expected);
});

test.each(PLURAL_CASES)('%s formats an account count of %d', (language, count, expected) => {
  expect(createTranslator(language).t('accounts.count', { count })).toBe(expected);
});

describe('without a built-in Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  let locales;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => {
      locales = jest.requireActual('../../locales/index.js');
    });
  });

  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each(PLURAL_CASES)('%s formats an account count of %d', (language, count, expected) => {
    expect(locales.createTranslator(language).t('accounts.count', { count })).toBe(expected);
  });
});

describe.each([
  ['en', 'Mar 5, 2020, 2:07 PM', 'March 5th, 2020', 'Yesterday', '3 days ago'],
  ['ko', '2020.03.05 14:07', '2020년 3월 5일', '어제', '3일 전'],
  ['ja', '2020/03/05 14:07', '2020年3月5日', '昨日', '3日前'],
  ['zh', '2020-03-05 下午 2:07', '2020年3月5日', '昨天', '3 天前'],
  ['es', '5 mar 2020, 14:07', '5 de marzo de 2020', 'Ayer', 'hace 3 días'],
])('dates in %s', (language, expectedDateTime, expectedDay, expectedYesterday, expectedTimeAgo) => {
  const { t } = createTranslator(language);
  const date = new Date(2020, 2, 5, 14, 7);

  test('a date with its time', () => {
    expect(formatDateTime(date, language)).toBe(expectedDateTime);
  });

  test('a day', () => {
    expect(formatDay(t, date, language)).toBe(expectedDay);
  });

  test('yesterday', () => {
    expect(formatDay(t, subDays(new Date(), 1), language)).toBe(expectedYesterday);
  });

  test('a relative time', () => {
    expect(formatTimeAgo(subDays(new Date(), 3), language)).toBe(expectedTimeAgo);
  });
});

test('an error names its field in the same language', () => {
  const error = { code: 'fieldTooLong', params: { field: 'notes', limit: 10_000 } };
  expect(describeError(createTranslator('es').t, error)).toBe(
    'El campo «Notas» supera los 10.000 caracteres.',
  );
});

describe.each(Object.keys(LANGUAGES))('interpolation in %s', (language) => {
  const { t } = createTranslator(language);
  const formatMessage = (source) => t('detail.combine.message', { source, target: 'Mail' });

  test.each(['$t(common.save)', '{{x}}', '{{target}}', '{{- target}}', '<b>R&D</b>', '$& $1 $$'])(
    'keeps the user text %s unchanged',
    (userText) => {
      const [prefix, suffix] = formatMessage('MARKER').split('MARKER');
      expect(formatMessage(userText)).toBe(`${prefix}${userText}${suffix}`);
    },
  );
});
