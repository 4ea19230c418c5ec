// The release entry, with its real adapters and expo/fetch over mocked native modules.
import './native/install.js';

import { fireEvent, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { getMockContext } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';

import { TEST_PIN } from '../support/createTestCore.js';
import { phone } from './native/phone.js';
import { createBarcode } from './native/pickers.js';

const WAIT_OPTIONS = { timeout: 20_000 };
// With a cold cache, Babel transforms the whole app inside the test.
const TEST_TIMEOUT_MS = 240_000;

// Metro provides require.context. Jest gives each module its own require, so the shared prototype is
// the only place to add it.
const requirePrototype = Object.getPrototypeOf(require);
beforeAll(() => {
  requirePrototype.context = getMockContext;
});
afterAll(() => delete requirePrototype.context);

function launchReleaseEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const Root = getRoot();
  render(<Root />);
}

const waitForText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function enterPin() {
  for (const digit of TEST_PIN) pressButton(digit);
  pressButton('Continue');
}

async function scanCode(text) {
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView), WAIT_OPTIONS);
  const [nativeView] = camera.children;
  await fireEventAsync(nativeView, 'barcodeScanned', { nativeEvent: createBarcode(text) });
}

test(
  'a new user sets a PIN, scans an account and signs in',
  async () => {
    launchReleaseEntry();
    await waitForText('Get started');
    pressButton('Get started');
    enterPin();
    await waitForText('Repeat your PIN');
    enterPin();
    await waitForText('Unlock with your fingerprint?');
    pressButton('Use fingerprint');
    await waitForText('No accounts yet');

    pressButton('Scan code');
    await scanCode('qrauth:account?host=example.test&login=jane&password=correct-horse');
    pressButton('Save');
    await waitForText('Last sign-ins');
    pressButton('Back');

    pressButton('Scan');
    await scanCode('qrauth:signin?url=https://example.test/auth&sid=s1');
    pressButton('Send');
    await waitForText('Signed in');

    expect(phone.siteRequests).toMatchObject([
      {
        url: 'https://example.test/auth',
        method: 'POST',
        redirect: 'manual',
        credentials: 'omit',
        body: { sid: 's1', login: 'jane', password: 'correct-horse' },
      },
    ]);
  },
  TEST_TIMEOUT_MS,
);
