// The crash screen, after a rendering error whose message holds a secret.
import { act, screen } from 'expo-router/testing-library';

import { TEST_PIN } from '../support/createTestCore.js';
import { advanceTimers, enterPin, pressButton, renderUnlockedApp } from '../support/renderApp.js';
import { ACCOUNT_FIELDS, SIGN_IN_TEXT } from '../support/sampleData.js';

jest.mock('../../screens/AccountDetail/index.js', () => ({
  __esModule: true,
  default() {
    throw new Error('Cannot render correct horse 42');
  },
}));

let core, device;

beforeEach(async () => {
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  ({ core, device } = await renderUnlockedApp(ACCOUNT_FIELDS));
  await pressButton(/^Example/);
});

afterEach(() => console.error.mockRestore());

test('it shows nothing of the error', () => {
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(screen.queryByText(/correct horse/, { includeHiddenElements: true })).toBeNull();
});

test('it locks the vault', () => {
  expect(core.vault.getState().status).toBe('closed');
});

test('Restart leads through Lock to Accounts, not back to the screen that crashed', async () => {
  await pressButton('Restart');
  await enterPin(TEST_PIN, 'Unlock');

  expect(screen.getByRole('button', { name: /^Example/ })).toBeVisible();
});

test('links still open after Restart', async () => {
  await pressButton('Restart');
  await enterPin(TEST_PIN, 'Unlock');
  act(() => device.services.links.openLink(SIGN_IN_TEXT));
  await advanceTimers();

  expect(screen).toHavePathname('/sign-in');
});
