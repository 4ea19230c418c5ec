// Work that ends after the user, a link or the lock has changed what is on screen.
import { act, screen } from 'expo-router/testing-library';

import { TEST_PIN } from '../support/createTestCore.js';
import { createDeferred } from '../support/deferred.js';
import {
  advanceTimers,
  enterPin,
  pressButton,
  renderUnlockedApp,
  scanText,
  typeText,
} from '../support/renderApp.js';
import { ACCOUNT_FIELDS, SIGN_IN_TEXT } from '../support/sampleData.js';

test('a photo that is decoded after the scanner has closed is ignored', async () => {
  const { device } = await renderUnlockedApp(ACCOUNT_FIELDS);
  const photos = createDeferred();
  device.services.photos.pickCodes = () => photos.promise;
  await pressButton('Scan');
  await pressButton('Read from a photo');
  await pressButton('Close scanner');

  photos.resolve([[SIGN_IN_TEXT]]);
  await advanceTimers();

  expect(screen).toHavePathname('/');
});

test('Back does not leave a sign-in that is being sent', async () => {
  const { device } = await renderUnlockedApp(ACCOUNT_FIELDS);
  const response = createDeferred();
  device.services.siteClient.enqueueResponse({ waitFor: response.promise });
  await scanText(SIGN_IN_TEXT);
  await pressButton('Send');

  await pressButton('Back');
  response.resolve();

  expect(await screen.findByText('Signed in')).toBeVisible();
});

test('a link dismisses an open dialog', async () => {
  const { device } = await renderUnlockedApp(ACCOUNT_FIELDS);
  await pressButton(/^Example/);
  await pressButton('Delete');

  act(() => device.services.links.openLink(SIGN_IN_TEXT));
  await advanceTimers();

  expect(screen.queryByText('Delete account')).toBeNull();
  expect(screen).toHavePathname('/sign-in');
});

test('a backup that is finished beneath the lock is shared after the unlock', async () => {
  const { core, device } = await renderUnlockedApp(ACCOUNT_FIELDS);
  const backup = createDeferred();
  jest.spyOn(core.exporter, 'createBackup').mockReturnValue(backup.promise);
  await pressButton(/Back up your changes/);
  await enterPin(TEST_PIN, 'Continue');
  await typeText('Passphrase', 'a long passphrase');
  await typeText('Repeat passphrase', 'a long passphrase');
  await pressButton('Export');

  act(core.lock.lockNow);
  backup.resolve({ name: 'backup.json', text: '{}', accountCount: 1 });
  await advanceTimers();
  expect(device.services.files.cache.size).toBe(0);

  await enterPin(TEST_PIN, 'Unlock');
  expect([...device.services.files.cache.keys()]).toEqual(['backup.json']);
});

test('after Lock now, the fingerprint prompt waits until the app has been left', async () => {
  const { core, device } = await renderUnlockedApp(ACCOUNT_FIELDS);
  await act(() => core.lock.enableBiometrics('prompt'));

  await pressButton('Lock now');
  expect(core.lock.getState().status).toBe('locked');

  for (const state of ['background', 'active']) act(() => device.services.appState.setState(state));
  await advanceTimers();
  expect(core.lock.getState().status).toBe('unlocked');
});
