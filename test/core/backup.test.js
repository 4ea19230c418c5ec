// Exporting and restoring backups, checked against node:crypto.
import { hasUnexportedChanges } from '../../core/backup/exporter.js';
import { validatePassphraseForm } from '../../core/backup/passphraseForm.js';
import { createUnlockedCore } from '../support/createTestCore.js';
import { PASSPHRASE, readBackup, writeBackup } from '../support/nodeBackup.js';
import { ACCOUNT_FIELDS, HOTP } from '../support/sampleData.js';

const FULL_ACCOUNT = {
  ...ACCOUNT_FIELDS,
  password: ' spaces kept\t',
  loginUrl: 'https://example.test/login',
  notes: '메모 🔑\r\n',
  otp: { ...HOTP, counter: 7 },
  createdAt: '2026-01-01T00:00:00.000Z',
  updatedAt: '2026-02-01T00:00:00.000Z',
  lastUsedAt: '2026-03-01T00:00:00.000Z',
  status: 'pending',
  otherHosts: ['login.example.test'],
  endpoint: 'https://example.test/auth',
  group: 'Work',
  favourite: true,
  previousPasswords: [{ password: 'old', replacedAt: '2026-02-01T00:00:00.000Z' }],
  registration: { url: 'https://example.test/register', sid: 'r1', need: ['password'] },
};
const FAST = { iterations: 10 };

async function restoreBackup(text, passphrase = PASSPHRASE) {
  const { core, device } = await createUnlockedCore();
  device.services.files.nextFile = { name: 'backup.json', bytes: new TextEncoder().encode(text) };
  const { pickSource, readSource, previewImport, commitImport } = core.importer;
  await commitImport(await previewImport(await readSource(await pickSource(), passphrase)));
  return core;
}

describe('an export', () => {
  const decomposedPassphrase = 'cafe\u0301 au lait';
  const fractions = [];
  let core, backup;

  beforeAll(async () => {
    ({ core } = await createUnlockedCore());
    await core.accounts.createAccount(FULL_ACCOUNT);
    const onProgress = (fraction) => fractions.push(fraction);
    backup = await core.exporter.createBackup(decomposedPassphrase, { onProgress });
  });

  test('has exactly the documented fields', () => {
    expect(JSON.parse(backup.text)).toEqual({
      version: 1,
      kdf: 'PBKDF2-SHA256',
      iterations: 210_000,
      salt: expect.stringMatching(/^[A-Za-z\d+/]{22}==$/),
      iv: expect.stringMatching(/^[A-Za-z\d+/]{16}$/),
      ciphertext: expect.stringMatching(/^[A-Za-z\d+/]+=*$/),
    });
  });

  test('opens with node:crypto and the NFC passphrase', () => {
    expect(readBackup(backup.text, 'café au lait')).toEqual(core.accounts.getState().accounts);
  });

  test('reports progress from start to end', () => {
    expect(fractions[0]).toBeCloseTo(0, 1);
    expect(fractions.at(-1)).toBeCloseTo(1, 1);
  });

  test('counts as made only when the user confirms it', async () => {
    await core.exporter.shareBackup(backup);
    expect(hasUnexportedChanges(core.vault.getState().metadata)).toBe(true);

    await core.exporter.confirmBackupKept(backup);
    expect(hasUnexportedChanges(core.vault.getState().metadata)).toBe(false);
  });
});

test('cancelling stops the key derivation', async () => {
  const { core } = await createUnlockedCore();
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(
    core.exporter.createBackup(PASSPHRASE, { onProgress, signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('a file written with node:crypto restores every field', async () => {
  const core = await restoreBackup(writeBackup([FULL_ACCOUNT]));

  expect(core.accounts.getState().accounts).toEqual([{ ...FULL_ACCOUNT, id: expect.any(String) }]);
});

test('a freshly restored vault needs no export', async () => {
  const core = await restoreBackup(writeBackup([FULL_ACCOUNT], FAST));

  expect(hasUnexportedChanges(core.vault.getState().metadata)).toBe(false);
});

test.each([
  ['wrongPassphrase', (text) => text, 'another passphrase'],
  ['damagedFile', (text) => text.slice(0, -40), PASSPHRASE],
  ['unknownBackupVersion', (text) => text.replace('"version":1', '"version":2'), PASSPHRASE],
  [
    'tooManyIterations',
    (text) => text.replace('"iterations":10', '"iterations":2000001'),
    PASSPHRASE,
  ],
])('a restore fails with %s', async (code, editText, passphrase) => {
  const text = editText(writeBackup([FULL_ACCOUNT], FAST));

  await expect(restoreBackup(text, passphrase)).rejects.toMatchObject({ code });
});

test.each([
  ['123456789', '123456789', { passphrase: { code: 'passphraseTooShort', params: { limit: 10 } } }],
  ['1234567890', '1234567891', { repeatedPassphrase: { code: 'passphraseMismatch', params: {} } }],
  ['1234567890', '1234567890', undefined],
])('the passphrases %s and %s give the errors %j', (passphrase, repeatedPassphrase, expected) => {
  expect(validatePassphraseForm({ passphrase, repeatedPassphrase }).errors).toEqual(expected);
});
