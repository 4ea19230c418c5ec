// The JSON sources, beyond the one account of their fixtures.
import * as fc from 'fast-check';

import { parseAccountFields } from '../../../core/importers/accountFields.js';
import { writeBackup } from '../../support/nodeBackup.js';
import { FIXTURE_PASSPHRASE, importFile, importJson, readFixture, SECRET } from './support.js';

const DATE = '2025-01-02T03:04:05.000Z';

function importBitwardenItem(item) {
  return importJson({ encrypted: false, items: [{ name: 'Item', ...item }] });
}

function importBackup(accounts) {
  return importFile(writeBackup(accounts, { passphrase: FIXTURE_PASSPHRASE, iterations: 10 }));
}

describe('Bitwarden', () => {
  test.each([
    ['a card', { card: { number: '4111', code: null } }, 'number: 4111'],
    ['an unknown item type', { type: 99, boatLicence: { number: 'B7' } }, 'number: B7'],
    [
      'custom fields',
      {
        fields: [
          { name: 'PIN', value: '12' },
          { name: 'Shared', value: null },
        ],
      },
      'PIN: 12\nShared',
    ],
    [
      'undated password history',
      { passwordHistory: [{ password: 'old' }] },
      'passwordHistory: old',
    ],
    [
      'an address that must never match',
      { login: { uris: [{ uri: 'https://a.example', match: 5 }] } },
      'URL: https://a.example',
    ],
  ])('keeps %s in the notes', async (_, item, notes) => {
    expect((await importBitwardenItem(item)).accounts).toMatchObject([{ host: '', notes }]);
  });

  test('takes the host from the first web address', async () => {
    const uris = [{ uri: 'androidapp://com.app' }, { uri: 'a.example' }];
    const { accounts } = await importBitwardenItem({ login: { uris } });
    expect(accounts).toMatchObject([{ host: 'a.example', notes: 'URL: androidapp://com.app' }]);
  });

  test('keeps password history as previous passwords', async () => {
    const { accounts } = await importBitwardenItem({
      passwordHistory: [{ password: 'old', lastUsedDate: DATE }],
    });
    expect(accounts[0].previousPasswords).toEqual([{ password: 'old', replacedAt: DATE }]);
  });

  test('lists a passkey as skipped and imports its login', async () => {
    expect(
      await importBitwardenItem({ login: { password: 'pw', fido2Credentials: [{}] } }),
    ).toMatchObject({
      accounts: [{ password: 'pw' }],
      skipped: [{ name: 'Item', reason: 'passkeyLeftOut' }],
    });
  });

  test('lists a deleted item as skipped', async () => {
    expect((await importBitwardenItem({ deletedDate: DATE })).skipped).toMatchObject([
      { reason: 'trashedEntry' },
    ]);
  });

  test('lists an item with a field over the limit as skipped', async () => {
    const { skipped } = await importBitwardenItem({ notes: 'x'.repeat(50_001) });
    expect(skipped).toEqual([
      { name: 'Item', reason: 'fieldTooLong', params: { field: 'notes', limit: 50_000 } },
    ]);
  });

  test('moves an address over the limit to the notes', async () => {
    const uri = `https://a.example/${'x'.repeat(5000)}`;
    const { accounts } = await importBitwardenItem({ login: { uris: [{ uri }] } });
    expect(accounts).toMatchObject([{ host: 'a.example', loginUrl: null, notes: `URL: ${uri}` }]);
  });
});

describe('authenticators', () => {
  const [freeOtpToken] = JSON.parse(readFixture('freeotp-plus.json')).tokens;

  test('a FreeOTP+ counter becomes the next counter to use', async () => {
    const { accounts } = await importJson({
      tokens: [{ ...freeOtpToken, type: 'HOTP', counter: -1 }],
    });
    expect(accounts[0].otp).toMatchObject({ type: 'hotp', counter: 0 });
  });

  test('a five-digit FreeOTP+ token of Steam gives Steam codes', async () => {
    const { accounts } = await importJson({
      tokens: [{ ...freeOtpToken, issuerExt: 'Steam', digits: 5 }],
    });
    expect(accounts[0].otp.type).toBe('steam');
  });

  test('an old andOTP label is split into issuer and login', async () => {
    const { accounts } = await importJson([{ secret: SECRET, label: 'Bank - jane' }]);
    expect(accounts).toMatchObject([{ title: 'Bank', login: 'jane' }]);
  });

  test('an Aegis version 2 entry names its group', async () => {
    const entries = [{ type: 'totp', name: 'jane', group: 'Work', info: { secret: SECRET } }];
    expect((await importJson({ header: {}, db: { entries } })).accounts[0].group).toBe('Work');
  });

  test('an unsupported key is kept in the notes, with a warning', async () => {
    const Authenticators = [{ Type: 3, Issuer: 'VPN', Secret: '0a1b', Pin: '1234' }];
    expect(await importJson({ Authenticators })).toMatchObject({
      accounts: [{ title: 'VPN', otp: null, notes: 'OTP: type=motp, secret=0a1b, pin=1234' }],
      warnings: [{ name: 'VPN', reason: 'otpKeptInNotes' }],
    });
  });
});

describe('a Scanlatch backup', () => {
  test('keeps every field but the id', async () => {
    const fields = {
      title: ' Bank ',
      host: 'WWW.Bank.example',
      loginUrl: null,
      login: ' jane',
      password: 'pw\r\n',
      notes: 'a\r\nb ',
      otp: { type: 'hotp', secret: SECRET, digits: 6, period: 60, algorithm: 'SHA1', counter: 9 },
      createdAt: DATE,
      updatedAt: DATE,
      lastUsedAt: DATE,
      status: 'pending',
      otherHosts: [],
      endpoint: 'https://bank.example/auth',
      group: 'Work',
      favourite: false,
      previousPasswords: [{ password: 'old', replacedAt: DATE }],
      registration: { url: 'https://bank.example/join', sid: 's1', need: ['otp'] },
    };
    expect((await importBackup([{ id: 'any', ...fields }])).accounts).toEqual([fields]);
  });

  test('completes an OTP key that another program wrote', async () => {
    const otp = { type: 'totp', secret: SECRET.toLowerCase(), digits: 8, algorithm: 'SHA1' };
    const { accounts } = await importBackup([{ title: 'Bank', otp }]);
    expect(accounts[0].otp).toEqual({ ...otp, secret: SECRET, period: 30, counter: 0 });
  });

  test('lists a value that is not an account as skipped', async () => {
    expect((await importBackup([null, 'text'])).skipped).toMatchObject([
      { name: '#1', reason: 'unreadableEntry' },
      { name: '#2', reason: 'unreadableEntry' },
    ]);
  });
});

test.each([
  ['aegis.json', (json) => json.db.entries],
  ['2fas.2fas', (json) => json.services],
  ['andotp.json', (json) => json],
  ['bitwarden.json', (json) => json.items],
  ['freeotp-plus.json', (json) => json.tokens],
  ['lastpass-authenticator.json', (json) => json.accounts],
  ['proton-authenticator.json', (json) => json.entries],
  ['stratum.json', (json) => json.Authenticators],
])('a record of %s with any value in a field is valid or skipped', async (fileName, getRecords) => {
  const text = readFixture(fileName);
  const [record] = getRecords(JSON.parse(text));
  const property = fc.asyncProperty(
    fc.constantFrom(...Object.keys(record)),
    fc.jsonValue(),
    async (key, value) => {
      const json = JSON.parse(text);
      getRecords(json).push({ ...record, [key]: value });
      const { accounts, skipped } = await importJson(json);
      expect([...accounts.map(parseAccountFields), ...skipped]).toHaveLength(2);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
