// What the screens beneath the lock can do, and what is left of them after an erase.
import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { TEST_PIN } from '../support/createTestCore.js';
import {
  advanceTimers,
  enterPin,
  pressButton,
  renderUnlockedApp,
  scanText,
} from '../support/renderApp.js';
import { ACCOUNT_FIELDS, SIGN_IN_TEXT } from '../support/sampleData.js';

const ACCOUNT_CODE = 'qrauth:account?host=scanned.test&login=sam&password=scanned-secret';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function lockOverAccountDetail() {
  const app = await renderUnlockedApp(ACCOUNT_FIELDS);
  await pressButton(/^Example/);
  await pressButton('Show Password');
  act(app.core.lock.lockNow);
  await advanceTimers();
  return app;
}

test('a saved account is not rendered at all', async () => {
  await lockOverAccountDetail();

  expect(screen.queryAllByText(/jane|example\.test|horse/, INCLUDE_HIDDEN)).toHaveLength(0);
});

test('a revealed password is masked again after unlocking', async () => {
  await lockOverAccountDetail();
  await enterPin(TEST_PIN, 'Unlock');

  expect(screen.getByRole('button', { name: 'Show Password' })).toBeVisible();
});

test('a link waits for the unlock', async () => {
  const { device } = await lockOverAccountDetail();
  act(() => device.services.links.openLink(SIGN_IN_TEXT));
  await advanceTimers();
  expect(screen).toHavePathname('/account');

  await enterPin(TEST_PIN, 'Unlock');
  expect(screen).toHavePathname('/sign-in');
});

if (Platform.OS === 'android') {
  test('Back leaves the app and does not reach the stack', async () => {
    const handlers = new Set();
    const spies = [
      jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {}),
      jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
        handlers.add(handler);
        return { remove: () => handlers.delete(handler) };
      }),
    ];
    await lockOverAccountDetail();
    // Android asks the newest handler first, until one returns true.
    await act(async () => [...handlers].reverse().some((handler) => handler()));

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname('/account');
    spies.forEach((spy) => spy.mockRestore());
  });
}

test('an erase and a new PIN do not lead back to a scanned secret', async () => {
  const { core } = await renderUnlockedApp(ACCOUNT_FIELDS);
  await scanText(ACCOUNT_CODE);
  act(core.lock.lockNow);
  for (const name of ['Forgot PIN?', 'Erase and start over', 'Erase everything', 'Get started']) {
    await pressButton(name);
  }
  await enterPin('1357', 'Continue');
  await enterPin('1357', 'Continue');
  await pressButton('Not now');

  expect(screen.getByText('No accounts yet')).toBeVisible();
  expect(screen.queryAllByDisplayValue('scanned-secret', INCLUDE_HIDDEN)).toHaveLength(0);
  expect(core.inbox.getScan('1')).toBeUndefined();
});
