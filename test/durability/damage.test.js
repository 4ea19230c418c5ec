// Damage to both copies is reported, the readable part stays usable, and the rest is left alone.
import './support/nativeCrypto.js';

import { computeChecksum } from '../../core/store/checksum.js';
import { restartAndUnlock } from '../support/createTestCore.js';
import {
  buildFields,
  createSampleVault,
  getAccounts,
  getLogins,
  importAccounts,
  readContent,
} from './support/sampleVault.js';
import {
  editEntry,
  failCalls,
  getStores,
  listKeys,
  readEntries,
  truncateEntry,
} from './support/storedEntries.js';

let core, device, stores, content;

beforeEach(async () => {
  ({ core, device } = await createSampleVault());
  stores = getStores(device);
  content = await readContent(core);
});

const getDamage = () => core.vault.getState().damage;
const addAccount = () => core.accounts.createAccount(buildFields('dee'));

async function restartApp() {
  core = await restartAndUnlock(device);
}

function truncateBothCopies(prefix) {
  const [key] = listKeys(stores[0], prefix);
  stores.forEach((store) => truncateEntry(store, key));
  return key;
}

describe('a lost page', () => {
  let pageKey;

  beforeEach(async () => {
    pageKey = truncateBothCopies('vault.accounts.');
    await restartApp();
  });

  test('is reported with its number of accounts', () => {
    expect(getDamage()).toEqual({ reason: 'pagesLost', isWritable: true, unreadableCount: 2 });
  });

  test('leaves the other accounts usable', async () => {
    await addAccount();
    await restartApp();

    expect(getLogins(core)).toHaveLength(3);
  });

  test('is not written over by later changes', async () => {
    const entries = stores.map((store) => readEntries(store, pageKey));
    await addAccount();
    await restartApp();

    expect(stores.map((store) => readEntries(store, pageKey))).toEqual(entries);
  });

  test('gets its accounts back from a merged backup', async () => {
    await importAccounts({ core, device }, content.accounts, 'merge');

    expect(getLogins(core)).toEqual(['ann', 'bob', 'cy', 'hotp']);
  });

  test('is no longer reported after Replace all', async () => {
    await importAccounts({ core, device }, content.accounts, 'replace');

    expect(getDamage()).toBeNull();
  });
});

test('a page that could not be read comes back, beside the changes made meanwhile', async () => {
  const [pageKey] = listKeys(stores[0], 'vault.accounts.');
  const failures = stores.map((store) => failCalls(store, 'get', pageKey));
  await restartApp();
  await addAccount();
  failures.forEach((endFailure) => endFailure());
  await restartApp();

  expect(getLogins(core)).toEqual(['ann', 'bob', 'cy', 'dee', 'hotp']);
});

describe('a lost root', () => {
  beforeEach(() => {
    truncateBothCopies('vault.root.');
  });

  test('is rebuilt from the pages, and reported', async () => {
    await restartApp();

    expect(getAccounts(core)).toEqual(content.accounts);
    expect(getDamage().reason).toBe('rootLost');
  });

  test('causes no write until the user changes something', async () => {
    const entries = stores.map((store) => readEntries(store));
    await restartApp();

    expect(stores.map((store) => readEntries(store))).toEqual(entries);
  });

  test('is replaced by the next save', async () => {
    await restartApp();
    await addAccount();
    await restartApp();

    expect(getDamage()).toBeNull();
    expect(getLogins(core)).toHaveLength(5);
  });

  test('beside a lost page is not reported as 0 damaged accounts', async () => {
    truncateBothCopies('vault.accounts.');
    await restartApp();
    await addAccount();

    expect(getDamage().reason).toBe('uncountedPagesLost');
  });
});

test('a root that could not be read is not superseded by a save', async () => {
  const failures = stores.map((store) => failCalls(store, 'get', 'vault.root.'));
  await restartApp();
  await expect(addAccount()).rejects.toMatchObject({ code: 'storageUnavailable' });
  failures.forEach((endFailure) => endFailure());
  await restartApp();

  expect(await readContent(core)).toEqual(content);
});

test('a lost event page costs only its own events', async () => {
  truncateBothCopies('vault.events.');
  await restartApp();

  expect(getAccounts(core)).toEqual(content.accounts);
  expect(await core.events.getAllEvents()).toHaveLength(1);
});

test('a lost event page is reported in the history of its account', async () => {
  truncateBothCopies('vault.events.');
  await restartApp();

  const reads = content.accounts.map(({ id }) => core.events.getAccountEvents(id));
  await expect(Promise.all(reads)).rejects.toMatchObject({ code: 'historyDamaged' });
});

test('a vault of a newer format is refused and left as it is', async () => {
  const [rootKey] = listKeys(stores[0], 'vault.root.');
  const header = { version: 2, keyId: JSON.parse(stores[0].entries.get(rootKey)).keyId };
  const text = JSON.stringify({ ...header, checksum: computeChecksum(header) });
  stores.forEach((store) => editEntry(store, rootKey, () => text));
  const entries = stores.map((store) => readEntries(store));
  await restartApp();

  await expect(addAccount()).rejects.toMatchObject({ code: 'newerFormat' });
  expect(stores.map((store) => readEntries(store))).toEqual(entries);
});
