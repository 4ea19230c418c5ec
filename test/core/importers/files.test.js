// Refused files, passphrases, limits, progress and cancellation.
import { assertFileSize, identifyFile, identifyText } from '../../../core/importers/index.js';
import { createTranslator } from '../../../locales/index.js';
import { FIXTURE_PASSPHRASE, importFile, readFixture } from './support.js';

const ENCRYPTED_FIXTURES = [
  '2fas-encrypted.2fas',
  'aegis-encrypted.json',
  'bitwarden-encrypted.json',
  'scanlatch.json',
];

function changeFixture(fileName, changes) {
  return JSON.stringify({ ...JSON.parse(readFixture(fileName)), ...changes });
}

function createCsv(rowCount) {
  return `name,password\n${'Bank,s3cret\n'.repeat(rowCount)}`;
}

describe.each([
  ['a zip', 'archiveFile', 'PK\x03\x04'],
  ['a .kdbx', 'keePassFile', [0x03, 0xd9, 0xa2, 0x9a, 0x67]],
  ['a PNG', 'imageFile', [0x89, 0x50, 0x4e, 0x47]],
  ['Windows-1252', 'notUtf8', Buffer.from('name,password\nBank,päss', 'latin1')],
  ['UTF-16', 'notUtf8', Buffer.from(createCsv(1), 'utf16le')],
  ['whitespace', 'emptyFile', ' \n'],
  ['a table without a password column', 'unknownFile', 'name,city\nJane,Oslo'],
  ['unrelated JSON', 'unknownFile', '{"name":"a"}'],
  ['encrypted Stratum', 'unsupportedEncryption', 'AUTHENTICATORPRO\x01'],
  ['encrypted andOTP', 'unsupportedEncryption', [0x00, 0x02, 0x49, 0xf0]],
  ['encrypted Ente', 'unsupportedEncryption', '{"kdfParams":{},"encryptedData":"AA"}'],
  ['encrypted Proton Authenticator', 'unsupportedEncryption', '{"salt":"AA","content":"AA"}'],
  ['Proton Pass JSON', 'csvExportNeeded', '{"vaults":{}}'],
  ['account-restricted Bitwarden', 'bitwardenAccountRestricted', '{"encrypted":true,"items":[]}'],
  [
    'Bitwarden with Argon2',
    'bitwardenArgon2',
    changeFixture('bitwarden-encrypted.json', { kdfType: 1 }),
  ],
  [
    'scrypt over 128 MB',
    'scryptTooLarge',
    readFixture('aegis-encrypted.json').replace('"n": 256', '"n": 262144'),
  ],
  ['a truncated backup', 'damagedFile', readFixture('scanlatch.json').slice(0, -20)],
  ['a newer backup', 'unknownBackupVersion', changeFixture('scanlatch.json', { version: 2 })],
])('%s', (_, code, content) => {
  test(`is refused as ${code} before any passphrase`, () => {
    expect(() => identifyFile(Buffer.from(content))).toThrow(code);
  });

  test('has a message', () => {
    expect(createTranslator().exists(`errors.${code}`)).toBe(true);
  });
});

describe.each(ENCRYPTED_FIXTURES)('%s', (fileName) => {
  const source = identifyText(readFixture(fileName));

  test('needs a passphrase', () => {
    expect(source.needsPassphrase).toBe(true);
  });

  test('opens after a wrong passphrase', async () => {
    await expect(source.readAccounts({ passphrase: 'wrong' })).rejects.toThrow('wrongPassphrase');
    expect((await source.readAccounts({ passphrase: FIXTURE_PASSPHRASE })).accounts).toHaveLength(
      1,
    );
  });

  test('stops when its signal is aborted', async () => {
    const options = { passphrase: FIXTURE_PASSPHRASE, signal: AbortSignal.abort() };
    await expect(source.readAccounts(options)).rejects.toThrow('cancelled');
  });
});

test('progress rises to 1', async () => {
  const fractions = [];
  const onProgress = (fraction) => fractions.push(fraction);
  await importFile(readFixture('2fas-encrypted.2fas'), {
    passphrase: FIXTURE_PASSPHRASE,
    onProgress,
  });
  expect(fractions[0]).toBeLessThan(0.5);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('malformed encryption parameters mean a damaged file', async () => {
  const text = changeFixture('2fas-encrypted.2fas', { servicesEncrypted: 'AA' });
  await expect(importFile(text)).rejects.toThrow('damagedFile');
});

test('more than 2,000,000 iterations are refused', async () => {
  const text = changeFixture('bitwarden-encrypted.json', { kdfIterations: 2_000_001 });
  await expect(importFile(text)).rejects.toThrow('tooManyIterations');
});

test('a file over 20 MB is refused', () => {
  expect(() => assertFileSize(20 * 1024 * 1024 + 1)).toThrow('fileTooLarge');
});

test('10,000 rows are read', async () => {
  expect((await importFile(createCsv(10_000))).accounts).toHaveLength(10_000);
});

test('10,001 rows are refused', async () => {
  await expect(importFile(createCsv(10_001))).rejects.toThrow('tooManyEntries');
});
