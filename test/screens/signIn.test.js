// Scanner, Sign-in confirm and the Offline panel.
import { fireEvent, screen } from 'expo-router/testing-library';

import { cameraPermission } from '../fakes/fakeCamera.js';
import {
  emitBarcode,
  pressButton,
  renderUnlockedApp,
  scanText,
  typeText,
} from '../support/renderApp.js';
import { ACCOUNT_FIELDS, SIGN_IN_TEXT } from '../support/sampleData.js';

afterEach(() => (cameraPermission.granted = true));

test('Scan and Send sign in, and nothing is sent before Send', async () => {
  const { device } = await renderUnlockedApp(ACCOUNT_FIELDS);
  await scanText(SIGN_IN_TEXT);
  expect(device.services.siteClient.requests).toEqual([]);

  await pressButton('Send');
  expect(screen.getByText('Signed in')).toBeVisible();
});

test('the raw text of a barcode is preferred to its display value', async () => {
  await renderUnlockedApp(ACCOUNT_FIELDS);
  await pressButton('Scan');
  await emitBarcode({ raw: SIGN_IN_TEXT, data: 'shortened' });

  expect(screen.getByRole('heading', { name: 'example.test' })).toBeVisible();
});

test('an unknown code shows a toast and leaves the camera running', async () => {
  await renderUnlockedApp();
  await scanText('hello');

  expect(screen.getByText(/isn’t a sign-in/)).toBeOnTheScreen();
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('the torch button turns the torch on', async () => {
  await renderUnlockedApp(ACCOUNT_FIELDS);
  await pressButton('Scan');
  await pressButton('Turn torch on');

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('a denied camera leads to the system settings', async () => {
  cameraPermission.granted = false;
  const { device } = await renderUnlockedApp(ACCOUNT_FIELDS);
  await pressButton('Scan');
  await pressButton('Open settings');

  expect(device.calls).toContain('systemSettings.open');
});

test('with two matches, Send waits for a choice and sends that account', async () => {
  const { device } = await renderUnlockedApp(ACCOUNT_FIELDS, { ...ACCOUNT_FIELDS, login: 'john' });
  await scanText(SIGN_IN_TEXT);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  fireEvent.press(screen.getByRole('radio', { name: /john/ }));
  await pressButton('Send');
  expect(device.services.siteClient.requests[0].body.login).toBe('john');
});

test('adding an account for the host returns to the same scan', async () => {
  const { device } = await renderUnlockedApp();
  await scanText(SIGN_IN_TEXT);
  await pressButton('Add account for this host');
  await typeText('Login', 'jane');
  await typeText('Password', 'hunter2');
  await pressButton('Save');
  await pressButton('Send');

  const [{ body }] = device.services.siteClient.requests;
  expect(body).toEqual({ sid: 's1', login: 'jane', password: 'hunter2' });
});

test('the Offline panel shows the password only while the button is held', async () => {
  const { device } = await renderUnlockedApp({ ...ACCOUNT_FIELDS, password: 'swordfish' });
  device.services.network.isOnline = false;
  await scanText(SIGN_IN_TEXT);
  const button = await screen.findByLabelText('Hold to show Password');

  fireEvent(button, 'pressIn');
  expect(screen.getByText('swordfish')).toBeVisible();
  fireEvent(button, 'pressOut');
  expect(screen.queryByText('swordfish')).toBeNull();
});
