// The vault's limits, and what a vault at those limits needs of Android's storage and of a backup.
import './support/nativeCrypto.js';

import { readFileSync } from 'node:fs';

import { MEGABYTE } from '../../constants/limits.js';
import { createUnlockedCore, restartAndUnlock } from '../support/createTestCore.js';
import { PASSPHRASE } from '../support/nodeBackup.js';
import {
  buildFields,
  getAccountId,
  getAccounts,
  importAccounts,
  importText,
  signIn,
} from './support/sampleVault.js';
import { seedEvents } from './support/seedEvents.js';

const ACCOUNT_LIMIT = 10_000;
const BYTE_LIMIT = 14 * MEGABYTE;
const EVENT_LIMIT = 100_000;

test.each([
  ['notes', 50_000],
  ['password', 4096],
  ['title', 4096],
])('%s holds %i characters and no more', async (field, limit) => {
  const { core } = await createUnlockedCore();
  const createAccount = (length) =>
    core.accounts.createAccount(buildFields('ann', { [field]: 'x'.repeat(length) }));
  await createAccount(limit);

  await expect(createAccount(limit + 1)).rejects.toMatchObject({
    code: 'fieldTooLong',
    params: { field, limit },
  });
});

test('an account too large for an Android entry is refused', async () => {
  const { core } = await createUnlockedCore();
  const otherHosts = Array(500).fill('h'.repeat(4000));

  await expect(
    core.accounts.createAccount(buildFields('ann', { otherHosts })),
  ).rejects.toMatchObject({ code: 'accountTooLarge' });
});

describe('a vault at the account, byte and event limits', () => {
  let core, device, seededEvents;

  // Each account is followed by a comma or the closing bracket.
  const countBytes = () => Buffer.byteLength(JSON.stringify(getAccounts(core))) - 1;
  const setNotes = (login, length) =>
    core.accounts.updateAccount(getAccountId(core, login), { notes: 'n'.repeat(length) });

  beforeAll(async () => {
    ({ core, device } = await createUnlockedCore());
    const logins = Array.from({ length: ACCOUNT_LIMIT }, (_, index) =>
      String(index).padStart(4, '0'),
    );
    await core.accounts.createAccount(buildFields(logins[0]));
    const notes = 'n'.repeat(Math.floor(BYTE_LIMIT / ACCOUNT_LIMIT) - countBytes());
    await importAccounts(
      { core, device },
      logins.slice(1).map((login) => buildFields(login, { notes })),
    );
    await setNotes(logins[0], BYTE_LIMIT - countBytes());
    seededEvents = await seedEvents(device, getAccounts(core), EVENT_LIMIT);
    core = await restartAndUnlock(device);
  });

  test('refuses one more account', async () => {
    await expect(core.accounts.createAccount(buildFields('extra'))).rejects.toMatchObject({
      code: 'tooManyAccounts',
      params: { limit: ACCOUNT_LIMIT },
    });
  });

  test('refuses one more byte', async () => {
    const [{ login, notes }] = getAccounts(core);

    await expect(setNotes(login, notes.length + 1)).rejects.toMatchObject({
      code: 'vaultTooLarge',
      params: { megabytes: 14 },
    });
  });

  test('has no entry that Android could not read back', () => {
    const lengths = [...device.services.storage.entries.values()].map((text) => text.length);

    expect(Math.max(...lengths)).toBeLessThan(1.5 * MEGABYTE);
  });

  test("fits Android's database while Replace all holds its accounts twice", () => {
    const [, megabytes] = readFileSync('plugins/withAsyncStorageSize.cjs', 'utf8').match(
      /DATABASE_SIZE_MB = (\d+)/,
    );
    const lengths = [...device.services.storage.entries].map(
      ([key, text]) => text.length * (key.startsWith('vault.accounts.') ? 2 : 1),
    );
    const byteCount = lengths.reduce((total, length) => total + length);

    // A fifth is left for SQLite's own use.
    expect(byteCount).toBeLessThan(0.8 * megabytes * MEGABYTE);
  });

  test('has a backup that can be imported again', async () => {
    const { text } = await core.exporter.createBackup(PASSPHRASE);
    const restored = await createUnlockedCore();
    await importText(restored, text);

    expect(getAccounts(restored.core)).toHaveLength(ACCOUNT_LIMIT);
  });

  test('drops its oldest event for a new one', async () => {
    device.services.siteClient.enqueueResponse({ status: 401 });
    await signIn(core, '0042');
    const events = await core.events.getAllEvents();

    expect(events.length).toBe(EVENT_LIMIT);
    expect(events[0].result).toBe('rejected');
    expect(events.at(-1)).toEqual(seededEvents.at(-2));
  });
});
