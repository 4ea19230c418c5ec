// Random overlapping operations, locks, restarts, failed writes and twin faults against a plain model.
import './support/nativeCrypto.js';

import * as fc from 'fast-check';

import { createUnlockedCore, restartAndUnlock, TEST_PIN } from '../support/createTestCore.js';
import { HOTP } from '../support/sampleData.js';
import {
  buildFields,
  getAccountId,
  getAccounts,
  importAccounts,
  signIn,
} from './support/sampleVault.js';
import { STORE_NAMES, takeSnapshot } from './support/storedEntries.js';

const notes = fc.constantFrom('', '메모 🔑 "\\\n\ud800', 'n'.repeat(6000), 'n'.repeat(17_000));
const change = fc.record({
  type: fc.constantFrom('add', 'add', 'edit', 'delete', 'hotp', 'signIn'),
  targetIndex: fc.nat(20),
  notes,
});
const round = fc.record({
  imported: fc.option(
    fc.record({
      mode: fc.constantFrom('merge', 'replace'),
      notesList: fc.array(notes, { maxLength: 6 }),
    }),
    { freq: 2 },
  ),
  changes: fc.array(change, { minLength: 1, maxLength: 6 }),
  failingWriteIndex: fc.nat(60),
  ending: fc.constantFrom('none', 'lock', 'restart', 'wipe', 'stale'),
  storeName: fc.constantFrom(...STORE_NAMES),
});

/** The model maps each login to `{ notes, counter, eventCount }`. */
async function createModelledApp() {
  const app = await createUnlockedCore();
  const model = new Map();
  let loginCount = 0;

  const createFields = (text) =>
    buildFields(`user${loginCount++}`, {
      notes: text,
      otp: { ...HOTP, secret: `${HOTP.secret}${'B'.repeat(8 * loginCount)}` },
    });
  const addToModel = (fields) =>
    model.set(fields.login, { notes: fields.notes, counter: 0, eventCount: 0 });

  /** The model changes only when core confirms the change. */
  async function applyChange({ type, targetIndex, notes: text }) {
    const { core } = app;
    if (type === 'add' || model.size === 0) {
      addToModel(await core.accounts.createAccount(createFields(text)));
      return;
    }
    const [login, entry] = [...model][targetIndex % model.size];
    const id = getAccountId(core, login);
    if (type === 'edit') {
      await core.accounts.updateAccount(id, { notes: text });
      entry.notes = text;
    } else if (type === 'delete') {
      await core.accounts.deleteAccount(id);
      model.delete(login);
    } else if (type === 'hotp') {
      await core.accounts.takeOtpCode(id);
      entry.counter += 1;
    } else {
      const { isLogged } = await signIn(core, login, `sid${loginCount++}`);
      entry.counter += 1;
      if (isLogged) entry.eventCount += 1;
    }
  }

  async function applyImport({ mode, notesList }) {
    const fieldSets = notesList.map(createFields);
    await importAccounts(app, fieldSets, mode);
    if (mode === 'replace') model.clear();
    fieldSets.forEach(addToModel);
  }

  return { app, model, applyChange, applyImport };
}

async function expectSameAsModel(core, model) {
  const events = await core.events.getAllEvents();
  const entries = getAccounts(core).map((account) => {
    const eventCount = events.filter((event) => event.accountId === account.id).length;
    return [account.login, { notes: account.notes, counter: account.otp.counter, eventCount }];
  });

  expect(entries).toHaveLength(model.size);
  expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(model));
  expect(events.filter((event) => !core.accounts.getAccount(event.accountId))).toEqual([]);
  expect(core.vault.getState().status).toBe('ready');
}

async function runRounds(rounds) {
  const { app, model, applyChange, applyImport } = await createModelledApp();
  const { device } = app;

  for (const { imported, changes, failingWriteIndex, ending, storeName } of rounds) {
    const store = device.services[storeName];
    const restoreSnapshot = takeSnapshot(store);
    if (imported) await applyImport(imported);

    device.faults.planFault('failOnce', failingWriteIndex);
    const settling = Promise.allSettled(changes.map(applyChange));
    if (ending === 'lock') {
      app.core.lock.lockNow();
      await app.core.lock.unlockWithPin(TEST_PIN);
    }
    for (const { reason } of await settling) {
      if (reason) expect(['saveFailed', 'accountNotFound']).toContain(reason.code);
    }
    device.faults.clearPlannedFault();

    if (ending === 'wipe') store.entries.clear();
    if (ending === 'stale') restoreSnapshot();
    if (['restart', 'wipe', 'stale'].includes(ending)) app.core = await restartAndUnlock(device);
    await expectSameAsModel(app.core, model);
  }
}

test('the vault holds exactly the changes that were confirmed', () =>
  fc.assert(fc.asyncProperty(fc.array(round, { minLength: 2, maxLength: 8 }), runRounds), {
    seed: 4,
    numRuns: 200,
  }));
