// One copy of the vault or of its key is wiped, damaged, stale, unreadable or another vault's.
import './support/nativeCrypto.js';

import { createFakeDevice } from '../fakes/fakeDevice.js';
import {
  createUnlockedCore,
  restartAndUnlock,
  startCore,
  TEST_PIN,
} from '../support/createTestCore.js';
import { NEW_PIN } from './support/operations.js';
import {
  buildFields,
  createSampleVault,
  getAccountId,
  getAccounts,
  getLogins,
  readContent,
} from './support/sampleVault.js';
import {
  editEntry,
  expectEqualStores,
  failCalls,
  listKeys,
  readEntries,
  STORE_PAIRS,
  takeSnapshot,
  truncateEntry,
} from './support/storedEntries.js';

let core, device;

beforeEach(async () => {
  ({ core, device } = await createSampleVault());
});

const readContentAfterRestart = async () => readContent(await restartAndUnlock(device));

describe.each(STORE_PAIRS)('%s', (storeName, twinName) => {
  let store, twin;

  beforeEach(() => {
    [store, twin] = [device.services[storeName], device.services[twinName]];
  });

  /** Changes a password and a counter and deletes an account, none of which `store` keeps. */
  async function makeStoreStale() {
    const restoreSnapshot = takeSnapshot(store);
    await core.accounts.updateAccount(getAccountId(core, 'ann'), { password: 'newer' });
    await core.accounts.takeOtpCode(getAccountId(core, 'hotp'));
    await core.accounts.deleteAccount(getAccountId(core, 'bob'));
    const content = await readContent(core);
    restoreSnapshot();
    return content;
  }

  test('is repaired after a wipe', async () => {
    const entries = readEntries(store);
    store.entries.clear();
    await restartAndUnlock(device);

    expect(readEntries(store)).toEqual(entries);
  });

  test('gets its settings back at start, before any unlock', async () => {
    await core.settings.update({ autoLockMinutes: 0 });
    store.entries.clear();
    await startCore(device);
    listKeys(twin, 'settings.').forEach((key) => twin.entries.delete(key));

    expect((await startCore(device)).settings.getState().autoLockMinutes).toBe(0);
  });

  test.each([
    ['truncated', (text) => text.slice(0, -8)],
    ['empty', () => ''],
    ['altered', (text) => `${text.slice(0, -20)}AAAA${text.slice(-16)}`],
    ['other JSON', () => '[1]'],
  ])('is repaired when every entry is %s', async (_, editText) => {
    const content = await readContent(core);
    listKeys(store).forEach((key) => editEntry(store, key, editText));

    expect(await readContentAfterRestart()).toEqual(content);
    expectEqualStores(device);
  });

  test('is repaired when a page holds the ciphertext of another', async () => {
    const content = await readContent(core);
    const [firstKey, secondKey] = listKeys(store, 'vault.accounts.');
    store.entries.set(firstKey, store.entries.get(secondKey));

    expect(await readContentAfterRestart()).toEqual(content);
  });

  test('brings back no password, counter or account when stale', async () => {
    const content = await makeStoreStale();

    expect(await readContentAfterRestart()).toEqual(content);
  });

  test('loses its pages with the deleted account when stale', async () => {
    await makeStoreStale();
    const currentEntries = readEntries(twin);
    await restartAndUnlock(device);

    expect(readEntries(store)).toEqual(currentEntries);
  });

  test.each([
    ['truncated', (text) => text.slice(0, -8)],
    ['damaged in its key id', (text) => text.replace('"keyId":"', '"keyId":"0')],
    ['damaged in its version', (text) => text.replace('"version":1', '"version":3')],
  ])('does not win when stale and the current root is %s', async (_, editText) => {
    const { accounts } = await makeStoreStale();
    editEntry(twin, listKeys(twin, 'vault.root.')[0], editText);

    expect(await readContentAfterRestart()).toMatchObject({ status: 'damaged', accounts });
  });

  test('does not win when stale and the current root is absent', async () => {
    const { accounts } = await makeStoreStale();
    twin.entries.delete(listKeys(twin, 'vault.root.')[0]);

    expect(await readContentAfterRestart()).toMatchObject({
      status: 'damaged',
      accounts: expect.arrayContaining(accounts),
    });
  });

  test('is not needed for reading when its reads fail', async () => {
    const content = await readContent(core);
    failCalls(store, 'get');

    expect(await readContentAfterRestart()).toEqual(content);
  });

  test('makes the vault read-only when it cannot be listed', async () => {
    const accounts = getAccounts(core);
    failCalls(store, 'getKeys');
    core = await restartAndUnlock(device);

    expect(getAccounts(core)).toEqual(accounts);
    await expect(core.accounts.createAccount(buildFields('dee'))).rejects.toMatchObject({
      code: 'storageUnavailable',
    });
  });

  test.each([0, 3, 6])(
    'is repaired when it holds generation %i of another vault',
    async (generation) => {
      const content = await readContent(core);
      const other = await createUnlockedCore(createFakeDevice({ seed: 'other' }));
      for (let index = 0; index < generation; index++) {
        await other.core.accounts.createAccount(buildFields(`other${index}`));
      }
      store.entries.clear();
      other.device.services[storeName].entries.forEach((text, key) => store.entries.set(key, text));

      expect(await readContentAfterRestart()).toEqual(content);
      expectEqualStores(device);
    },
  );

  test('drops a deleted account at the next save when the removal failed', async () => {
    const endFailure = failCalls(store, 'remove');
    await core.accounts.deleteAccount(getAccountId(core, 'ann'));
    endFailure();
    await core.accounts.createAccount(buildFields('dee'));

    expectEqualStores(device);
  });
});

describe.each([
  ['primary', 'secondary'],
  ['secondary', 'primary'],
])('the %s keystore slot', (slot, twinSlot) => {
  let keystore;

  beforeEach(() => {
    ({ keystore } = device.services);
  });

  async function makeSlotStale() {
    const staleText = keystore.entries.get(slot);
    await core.lock.changePin(TEST_PIN, NEW_PIN);
    keystore.entries.set(slot, staleText);
  }

  test.each([
    ['a read deletes it', () => keystore.makeUndecryptable(slot)],
    ['it is truncated', () => truncateEntry(keystore, slot)],
    [
      'its iteration count is altered',
      () => editEntry(keystore, slot, (text) => text.replace(':2000', ':2001')),
    ],
  ])('is repaired at start when %s', async (_, damageSlot) => {
    const text = keystore.entries.get(slot);
    damageSlot();
    await startCore(device);

    expect(keystore.entries.get(slot)).toBe(text);
  });

  test('does not bring back the old PIN when stale', async () => {
    await makeSlotStale();

    await expect(restartAndUnlock(device)).rejects.toMatchObject({ code: 'wrongPin' });
  });

  test('does not overwrite a twin whose read failed when stale', async () => {
    await makeSlotStale();
    const endFailure = failCalls(keystore, 'get', twinSlot);
    await startCore(device);
    endFailure();

    expect(getLogins(await restartAndUnlock(device, NEW_PIN))).toHaveLength(4);
  });

  test('does not win with a newer record of another vault', async () => {
    const other = await createUnlockedCore(createFakeDevice({ seed: 'other' }));
    await other.core.lock.changePin(TEST_PIN, NEW_PIN);
    keystore.entries.set(slot, other.device.services.keystore.entries.get(slot));

    expect(getLogins(await restartAndUnlock(device))).toHaveLength(4);
  });
});
