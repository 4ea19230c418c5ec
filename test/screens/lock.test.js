// Setup and Lock.
import { act, screen } from 'expo-router/testing-library';

import { createFakeDevice } from '../fakes/fakeDevice.js';
import { startCore, TEST_PIN } from '../support/createTestCore.js';
import {
  enterPin,
  pressButton,
  renderApp,
  renderUnlockedApp,
  typeText,
} from '../support/renderApp.js';
import { ACCOUNT_FIELDS } from '../support/sampleData.js';

async function startSetup() {
  const device = createFakeDevice();
  const core = await startCore(device);
  await renderApp({ core, device });
  await pressButton('Get started');
  await enterPin(TEST_PIN, 'Continue');
  return core;
}

test('Setup offers the fingerprint and ends at the empty list', async () => {
  const core = await startSetup();
  await enterPin(TEST_PIN, 'Continue');
  await pressButton('Use fingerprint');

  expect(await screen.findByText('No accounts yet')).toBeVisible();
  expect(core.settings.getState().biometricEnabled).toBe(true);
});

test('two different PINs start the choice again', async () => {
  await startSetup();
  await enterPin('1357', 'Continue');

  expect(screen.getByText('Choose a PIN')).toBeVisible();
  expect(screen.getByText(/PINs were different/)).toBeVisible();
});

test('unsaved typing in a saved account survives a lock', async () => {
  const { core } = await renderUnlockedApp(ACCOUNT_FIELDS);
  await pressButton(/^Example/);
  await pressButton('Edit');
  await typeText('Notes', 'half a sentence');
  act(core.lock.lockNow);
  await enterPin(TEST_PIN, 'Unlock');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('half a sentence');
});

test('the camera is unmounted while the vault is locked', async () => {
  const { core } = await renderUnlockedApp(ACCOUNT_FIELDS);
  await pressButton('Scan');
  await screen.findByTestId('camera');
  act(core.lock.lockNow);

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});
