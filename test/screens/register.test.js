// Register after a refusal, and its optional secrets.
import { fireEvent, screen } from 'expo-router/testing-library';

import {
  emitBarcode,
  pressButton,
  renderUnlockedApp,
  scanText,
  typeText,
} from '../support/renderApp.js';

const createText = (sid) => `qrauth:register?url=https://example.test/join&sid=${sid}&login=sam`;

async function openRegister(...responses) {
  const { core, device } = await renderUnlockedApp();
  const site = device.services.siteClient;
  responses.forEach((response) => site.enqueueResponse(response));
  await scanText(createText('r1'));
  return { core, getBodies: () => site.requests.map((request) => request.body) };
}

test('an OTP key can be added when the site asks only for a password', async () => {
  const { getBodies } = await openRegister();
  fireEvent(screen.getByLabelText('Add a two-factor key'), 'valueChange', true);
  await pressButton('Send');

  expect(getBodies()[0].otpSecret).toMatch(/^[A-Z2-7]{32}$/);
});

test('a taken login can be changed, which keeps the password and leaves one account', async () => {
  const { core, getBodies } = await openRegister({ status: 409, message: 'Taken' });
  await pressButton('Send');
  await pressButton('Change login');
  await typeText('Login', 'sam2');
  await pressButton('Send');

  const [{ password }] = getBodies();
  expect(core.accounts.getState().accounts).toMatchObject([
    { login: 'sam2', password, status: 'active' },
  ]);
});

test('after a refused Resend, a fresh code reuses the edited login and the password', async () => {
  const { getBodies } = await openRegister({ errorCode: 'timeout' }, { status: 410 });
  await typeText('Login', 'samantha');
  await pressButton('Send');
  await pressButton('Resend');
  expect(screen.getByText(/may already exist/)).toBeVisible();

  await pressButton('Scan a fresh code');
  await emitBarcode({ data: createText('r2') });
  await pressButton('Send');
  expect(getBodies()[2]).toEqual({ ...getBodies()[0], sid: 'r2' });
});
