// Codes that arrive by link, photo or paste instead of through the camera.
import QRCode from 'qrcode';

import { SIGN_IN_CODE } from './support/AppDriver.js';
import { expect, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

const REGISTRATION_CODE = 'qrauth:register?url=https://example.test/auth/register&sid=r1&login=sam';

test.use({ vault: { accounts: [TEST_ACCOUNT] } });

async function openLink(app, link) {
  await app.frame.evaluate((message) => window.postMessage(message), { link });
}

async function pickPhoto(app, text) {
  await app.openScanner();
  const fileChooser = app.frame.page().waitForEvent('filechooser');
  await app.getButton('Read from a photo').click();
  const buffer = await QRCode.toBuffer(text);
  await (await fileChooser).setFiles({ name: 'code.png', mimeType: 'image/png', buffer });
}

async function pasteText(app, text) {
  await app.frame.evaluate((value) => navigator.clipboard.writeText(value), text);
  await app.openScanner();
  await app.getButton('Paste a code').click();
}

for (const [source, submitCode, notice] of [
  ['link', openLink, /^This code came from a link/],
  ['photo', pickPhoto, /^This code came from a photo/],
  ['paste', pasteText, /^This code was pasted/],
]) {
  for (const [kind, codeText, successTitle] of [
    ['sign-in', SIGN_IN_CODE, 'Signed in'],
    ['registration', REGISTRATION_CODE, 'Account created'],
  ]) {
    test(`a ${kind} by ${source} says so and needs one more confirmation`, async ({
      app,
      site,
    }) => {
      await submitCode(app, codeText);
      await expect(app.getText(notice)).toBeVisible();
      await app.getButton('Send').click();
      await expect(app.getHeading('Did you start this yourself?')).toBeVisible();
      expect(site.receivedPosts).toEqual([]);

      await app.getButton('Yes, I started it').click();

      await expect(app.getText(successTitle)).toBeVisible();
    });
  }
}

test('declining the confirmation sends nothing', async ({ app, page, site }) => {
  await openLink(app, SIGN_IN_CODE);
  await app.getButton('Send').click();

  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();

  await expect(app.getButton('Send')).toBeEnabled();
  expect(site.receivedPosts).toEqual([]);
});

test('a link waits behind the lock', async ({ app, page, site }) => {
  await app.restartApp();
  await expect(app.getHeading('Enter your PIN')).toBeVisible();
  await openLink(app, SIGN_IN_CODE);
  await expect(page.getByText('example.test')).toHaveCount(0);

  await app.unlockVault();

  await expect(app.getButton('Send')).toBeEnabled();
  expect(site.receivedPosts).toEqual([]);
});

test('an otpauth: link prefills Account edit', async ({ app }) => {
  await openLink(app, 'otpauth://totp/shop.test:sam?secret=JBSWY3DPEHPK3PXP');

  await expect(app.getField('Login')).toHaveValue('sam');
});

test('the Offline panel also says that its code came from a link', async ({ app }) => {
  await app.setSwitches({ airplaneMode: true });

  await openLink(app, SIGN_IN_CODE);

  await expect(app.getHeading('Offline sign-in')).toBeVisible();
  await expect(app.getText(/^This code came from a link/)).toBeVisible();
});
