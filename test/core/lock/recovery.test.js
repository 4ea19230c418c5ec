// A vault without its key, a key without its vault, unreadable storage, and erasing.
import {
  failCalls,
  getStores,
  listKeys,
  readEntries,
  takeSnapshot,
  truncateEntry,
} from '../../durability/support/storedEntries.js';
import {
  createUnlockedCore,
  restartAndUnlock,
  startCore,
  TEST_PIN,
} from '../../support/createTestCore.js';
import { ACCOUNT_FIELDS } from '../../support/sampleData.js';

let device, keystore, stores;

beforeEach(async () => {
  const app = await createUnlockedCore();
  await app.core.accounts.createAccount(ACCOUNT_FIELDS);
  await app.core.lock.enableBiometrics('prompt');
  ({ device } = app);
  ({ keystore } = device.services);
  stores = getStores(device);
});

const getStatus = (core) => core.lock.getState().status;
const losePinSlots = () => ['primary', 'secondary'].forEach(keystore.makeUndecryptable);

async function expectAccountAfterRestart(pin) {
  const core = await restartAndUnlock(device, pin);
  expect(core.accounts.getState().accounts).toMatchObject([ACCOUNT_FIELDS]);
}

test('data with no key is not a first run, and is left as it is', async () => {
  const entries = stores.map((store) => readEntries(store));
  losePinSlots();

  expect(getStatus(await startCore(device))).toBe('keyMissing');
  expect(stores.map((store) => readEntries(store))).toEqual(entries);
});

test('the fingerprint copy recovers a lost key under a new PIN', async () => {
  losePinSlots();
  await (await startCore(device)).lock.recoverWithBiometrics('prompt', '1357');

  await expectAccountAfterRestart('1357');
});

test('the fingerprint copy also recovers a vault whose root is lost', async () => {
  losePinSlots();
  stores.forEach((store) => truncateEntry(store, listKeys(store, 'vault.root.')[0]));
  await (await startCore(device)).lock.recoverWithBiometrics('prompt', '1357');

  await expectAccountAfterRestart('1357');
});

test('Setup after a reinstall replaces all three keystore entries', async () => {
  const previousTexts = [...keystore.entries.values()];
  stores.forEach((store) => store.entries.clear());
  await createUnlockedCore(device);

  expect([...keystore.entries.values()].filter((text) => previousTexts.includes(text))).toEqual([]);
});

test('Setup keeps the key of a vault that only appeared absent at start', async () => {
  const snapshots = stores.map(takeSnapshot);
  stores.forEach((store) => store.entries.clear());
  const core = await startCore(device);
  snapshots.forEach((restoreSnapshot) => restoreSnapshot());
  await core.lock.createVault('1357');

  await expectAccountAfterRestart(TEST_PIN);
});

test.each([
  ['the keystore', () => [failCalls(keystore, 'get')]],
  ['the list of entries', () => stores.map((store) => failCalls(store, 'getKeys'))],
  ['the settings', () => stores.map((store) => failCalls(store, 'get', 'settings.'))],
])('a failure to read %s is reported until a retry succeeds', async (_, startFailures) => {
  const failures = startFailures();
  const core = await startCore(device);
  expect(getStatus(core)).toBe('unavailable');

  failures.forEach((endFailure) => endFailure());
  await core.lock.initialize();
  expect(getStatus(core)).toBe('locked');
});

test('an erase removes the keys and both copies of the vault', async () => {
  await (await startCore(device)).lock.eraseVault('prompt');

  expect([...keystore.entries.keys(), ...stores.flatMap((store) => listKeys(store))]).toEqual([]);
});

test('an erase needs the device lock', async () => {
  device.services.biometrics.acceptsPrompt = false;
  const core = await startCore(device);

  await expect(core.lock.eraseVault('prompt')).rejects.toMatchObject({ code: 'ownerNotConfirmed' });
  await expectAccountAfterRestart(TEST_PIN);
});
