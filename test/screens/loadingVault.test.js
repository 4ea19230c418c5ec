// What the user can do while a large vault is still being read.
import { screen } from 'expo-router/testing-library';

import { isAccountPageKey } from '../../core/store/entryKeys.js';
import { addAccounts } from '../support/addAccounts.js';
import { createUnlockedCore, TEST_PIN } from '../support/createTestCore.js';
import { createDeferred } from '../support/deferred.js';
import { advanceTimers, enterPin, pressButton, renderApp, scanText } from '../support/renderApp.js';
import { ACCOUNT_FIELDS, SIGN_IN_TEXT } from '../support/sampleData.js';

async function unlockWithPendingReads() {
  const { core, device } = await createUnlockedCore();
  await addAccounts({ core, device }, 2000);
  await core.accounts.createAccount(ACCOUNT_FIELDS);
  core.lock.lockNow();

  const pageReads = createDeferred();
  const { get } = device.services.storage;
  device.services.storage.get = async (key) => {
    if (isAccountPageKey(key)) await pageReads.promise;
    return get(key);
  };
  await renderApp({ core, device });
  await enterPin(TEST_PIN, 'Unlock');
  return { core, finishReads: pageReads.resolve };
}

test('Scanner opens', async () => {
  const { core } = await unlockWithPendingReads();
  await pressButton('Scan');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
  expect(core.vault.getState().status).toBe('opening');
});

test('a scanned sign-in code finds its account once the vault is open', async () => {
  const { finishReads } = await unlockWithPendingReads();
  await scanText(SIGN_IN_TEXT);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  finishReads();
  await advanceTimers();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});
