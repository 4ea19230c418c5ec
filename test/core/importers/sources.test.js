// Each source's fixture holds the same account, with as many fields as the format has.
import { readdirSync } from 'node:fs';

import { identifyText, IMPORT_SOURCES } from '../../../core/importers/index.js';
import wording from '../../../locales/en/importers.js';
import { FIXTURE_DIRECTORY, importFile, readFixture, SECRET } from './support.js';

const otp = {
  type: 'totp',
  secret: SECRET,
  digits: 8,
  period: 30,
  algorithm: 'SHA256',
  counter: 0,
};
const notes = 'A note';
const group = 'Work';
const favourite = true;
const otherHosts = ['id.example'];
const COMMON = { title: 'Café', login: 'jane', notes: '', status: 'active' };
const CODE = { ...COMMON, host: 'Café', loginUrl: null, password: '', otp };
const LOGIN = {
  ...COMMON,
  host: 'cafe.example',
  loginUrl: 'https://cafe.example/login',
  password: ' pä,"ss\\w;0 ',
  otp: null,
};
const FULL_LOGIN = { ...LOGIN, notes, otp, group, favourite, otherHosts };

const FIXTURES = [
  ['2fas.2fas', '2FAS', { ...CODE, group }],
  ['2fas-encrypted.2fas', '2FAS', { ...CODE, group }],
  ['aegis.json', 'Aegis', { ...CODE, notes, group, favourite }],
  ['aegis-encrypted.json', 'Aegis', { ...CODE, notes, group, favourite }],
  ['andotp.json', 'andOTP', { ...CODE, group }],
  ['bitwarden-authenticator.csv', 'Bitwarden Authenticator CSV', CODE],
  ['bitwarden-authenticator.json', 'Bitwarden JSON', { ...CODE, favourite }],
  ['ente-auth.txt', 'Ente Auth', { ...CODE, notes, group, favourite }],
  ['freeotp-plus.json', 'FreeOTP+', CODE],
  ['google-authenticator.txt', 'Google Authenticator', CODE],
  ['lastpass-authenticator.json', 'LastPass Authenticator', { ...CODE, group, favourite }],
  ['otpauth.txt', 'otpauth://', CODE],
  ['proton-authenticator.json', 'Proton Authenticator', { ...CODE, notes }],
  ['stratum.json', 'Stratum', { ...CODE, group }],
  ['1password.csv', '1Password CSV', { ...LOGIN, notes, otp, group, favourite }],
  ['apple-passwords.csv', 'Apple Passwords CSV', { ...LOGIN, notes, otp }],
  ['bitwarden.csv', 'Bitwarden CSV', FULL_LOGIN],
  ['bitwarden.json', 'Bitwarden JSON', FULL_LOGIN],
  ['bitwarden-encrypted.json', 'Bitwarden JSON', FULL_LOGIN],
  ['chrome.csv', 'Chrome CSV', { ...LOGIN, notes }],
  ['dashlane.csv', 'Dashlane CSV', { ...LOGIN, notes, otp, group }],
  ['firefox.csv', 'Firefox CSV', { ...LOGIN, title: 'cafe.example' }],
  ['keepass.csv', 'KeePass CSV', { ...LOGIN, notes }],
  ['keepassxc.csv', 'KeePassXC CSV', { ...LOGIN, notes, otp, group }],
  ['lastpass.csv', 'LastPass CSV', { ...LOGIN, notes, group, favourite }],
  ['nordpass.csv', 'NordPass CSV', { ...LOGIN, notes, group, otherHosts }],
  ['proton-pass.csv', 'Proton Pass CSV', { ...LOGIN, notes, otp, group, otherHosts }],
  ['spreadsheet.csv', 'CSV', { ...LOGIN, notes }],
  ['scanlatch.json', 'Scanlatch', { ...LOGIN, notes, lastUsedAt: null }],
];

describe.each(FIXTURES)('%s', (fileName, expectedFormat, expectedAccount) => {
  const text = readFixture(fileName);
  const expectedResult = { accounts: [expectedAccount], skipped: [], warnings: [] };

  test('is recognised by its content', () => {
    expect(identifyText(text).format).toBe(expectedFormat);
  });

  test('gives its account', async () => {
    expect(await importFile(text)).toEqual(expectedResult);
  });

  test('gives the same account with a byte-order mark and CRLF', async () => {
    expect(await importFile(`\ufeff${text.replace(/\r?\n/g, '\r\n')}`)).toEqual(expectedResult);
  });
});

test('every fixture has an expected account', () => {
  expect(readdirSync(FIXTURE_DIRECTORY).sort()).toEqual(
    FIXTURES.map(([fileName]) => fileName).sort(),
  );
});

test('every source in the guide has export instructions', () => {
  expect(Object.keys(wording.importSources)).toEqual(IMPORT_SOURCES.map(({ id }) => id));
});
