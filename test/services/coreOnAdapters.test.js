// Core's rules over the real adapters, where correctness depends on both.
import './native/install.js';

import * as services from '../../services/index.js';
import { createUnlockedCore, restartAndUnlock, startCore } from '../support/createTestCore.js';
import { listAppFiles } from './native/appFiles.js';
import { advanceNativeTime, setAppState } from './native/lifecycle.js';
import { phone } from './native/phone.js';

const ACCOUNT_FIELDS = {
  title: 'Example',
  host: 'example.test',
  login: 'jane.doe',
  password: 'correct-horse',
};
const device = { services, killApp: () => phone.appStateListeners.clear() };

let core;

beforeEach(async () => {
  ({ core } = await createUnlockedCore(device));
  await core.accounts.createAccount(ACCOUNT_FIELDS);
});

async function readAccountsAfterRestart() {
  const restartedCore = await restartAndUnlock(device);
  return restartedCore.accounts.getState().accounts;
}

test('the vault survives the loss of async-storage', async () => {
  phone.asyncStorageEntries.clear();
  expect(await readAccountsAfterRestart()).toMatchObject([ACCOUNT_FIELDS]);
});

test('the vault survives the loss of its files', async () => {
  for (const file of listAppFiles()) file.delete();
  expect(await readAccountsAfterRestart()).toMatchObject([ACCOUNT_FIELDS]);
});

test('files restored to another device lead to recovery', async () => {
  phone.asyncStorageEntries.clear();
  phone.keychainItems.clear();
  const restartedCore = await startCore(device);
  expect(restartedCore.lock.getState().status).toBe('keyMissing');
});

test('a biometric lockout leaves biometric unlock turned on', async () => {
  await core.lock.enableBiometrics('Turn on');
  phone.isBiometricLockedOut = true;
  const { lock, settings } = await startCore(device);
  await expect(lock.unlockWithBiometrics('Unlock')).rejects.toMatchObject({
    code: 'biometricCancelled',
  });
  expect(settings.getState().biometricEnabled).toBe(true);
});

test('a copied secret is cleared while the app is in the background', async () => {
  await core.clipboard.copySecret(ACCOUNT_FIELDS.password);
  setAppState('background');
  expect(phone.clipboardText).toBe(ACCOUNT_FIELDS.password);
  await advanceNativeTime(30_000);
  expect(phone).toMatchObject({ clipboardText: '', hasBackgroundExecution: false });
});
