// A vault of two pages with a history, and the steps that tests take on it.
import { createUnlockedCore } from '../../support/createTestCore.js';
import { PASSPHRASE, writeBackup } from '../../support/nodeBackup.js';
import { ACCOUNT_FIELDS, createSignInCode, HOTP } from '../../support/sampleData.js';

// Two accounts with these notes fill a page.
export const LONG_NOTES = 'n'.repeat(8200);

export const getAccounts = (core) => core.accounts.getState().accounts;
export const getLogins = (core) => getAccounts(core).map((account) => account.login);
export const getAccountId = (core, login) =>
  getAccounts(core).find((account) => account.login === login).id;

export const buildFields = (login, fields) => ({ ...ACCOUNT_FIELDS, login, ...fields });

export function signIn(core, login, sid = 's1') {
  return core.signIn.send({
    code: { ...createSignInCode(), sid },
    accountId: getAccountId(core, login),
  });
}

export async function importText({ core, device }, text, { mode, passphrase = PASSPHRASE } = {}) {
  device.services.files.nextFile = { name: 'import.json', bytes: new TextEncoder().encode(text) };
  const { pickSource, readSource, previewImport, commitImport } = core.importer;
  const preview = await previewImport(await readSource(await pickSource(), passphrase));
  await commitImport(preview, { mode });
}

export function importAccounts(app, fieldSets, mode) {
  return importText(app, writeBackup(fieldSets, { iterations: 1 }), { mode });
}

/** Returns `{ core, device }`, unlocked, with the logins ann and bob (signed in), cy and hotp. */
export async function createSampleVault(device) {
  const app = await createUnlockedCore(device);
  await importAccounts(app, [
    ...['ann', 'bob', 'cy'].map((login) => buildFields(login, { notes: LONG_NOTES })),
    buildFields('hotp', { otp: HOTP }),
  ]);
  await signIn(app.core, 'ann');
  await signIn(app.core, 'bob');
  return app;
}

export async function readContent(core) {
  const { status, metadata } = core.vault.getState();
  return {
    status,
    metadata,
    accounts: getAccounts(core),
    events: await core.events.getAllEvents(),
  };
}
