// The twelve acceptance checks.
import { MINUTE_MS, SECOND_MS } from '../../constants/timings.js';
import { generateTotp } from '../../dev/site/totp.js';
import { TEST_USER } from '../../dev/site/users.js';
import { PASSPHRASE } from '../support/nodeBackup.js';
import { REGISTRATION_CODE, SIGN_IN_CODE } from './support/AppDriver.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

// Retries, because the period can end between reading the screen and computing the reference.
async function expectCurrentTotp(app, secret) {
  await expect(async () => {
    const label = await app.getButton(/^Copy code/).getAttribute('aria-label');
    expect(label.replace(/\D/g, '')).toBe(generateTotp(secret, app.clock.getTime()));
    expect(await app.getText(label.replace('Copy code ', '')).count()).toBe(1);
  }).toPass();
}

test('check 1: first run', async ({ app, page }) => {
  await expect(app.getButton('Get started')).toBeVisible();
  await expectAccessible(page);

  await app.completeSetup('2468');

  await expect(app.getText('No accounts yet')).toBeVisible();
  await expect(app.getButton('Scan code')).toBeVisible();
  await expect(app.getButton('Add manually')).toBeVisible();
});

test('check 2: PIN lockout', async ({ app, clock, page }) => {
  await app.completeSetup('2468');
  await app.restartApp();

  for (let count = 0; count < 5; count += 1) await app.enterPin('1111');

  await expect(page.getByRole('alert')).toHaveText(/Too many wrong PINs. Try again in 0:(30|2\d)/);
  await clock.advance(20 * SECOND_MS);
  await expect(app.getButton('2')).toBeDisabled();
  await clock.advance(10 * SECOND_MS);
  await app.enterPin('2468');
  await expect(app.getHeading('Accounts')).toBeVisible();
});

test('check 3: add by hand', async ({ app }) => {
  await app.completeSetup();
  await app.getButton('Add manually').click();
  await app.getField('Host or URL').fill('example.test');
  await app.getField('Login').fill('jane');
  await app.getButton('Generate password').click();
  await app.getButton('Use this password').click();

  await app.saveAccount();

  await expect(app.getAccountRows()).toHaveCount(1);
  await app.openAccount('example.test');
  await app.getButton('Copy Password').click();
  await expect.poll(() => app.readClipboard()).toHaveLength(20);
});

test('check 4: add by scan', async ({ app, page }) => {
  await app.completeSetup();

  await app.scanCode('otpauth://totp/Demo?secret=JBSWY3DPEHPK3PXP');

  await expect(app.getField('Title')).toHaveValue('Demo');
  await expect(app.getField('Two-factor key')).toHaveValue('JBSWY3DPEHPK3PXP');
  await expectAccessible(page);
  await app.saveAccount();
  await expect(app.getHeading('Accounts')).toBeVisible();
  await expectCurrentTotp(app, 'JBSWY3DPEHPK3PXP');
});

test('check 9: registration failure', async ({ app, site }) => {
  await app.completeSetup();
  await app.setSwitches({ site: 'down' });
  await app.scanCode(REGISTRATION_CODE);

  await app.getButton('Send').click();

  await expect(app.getHeading('Saved as pending')).toBeVisible();
  await app.restartApp();
  await app.unlockVault();
  await expect(app.getText('Pending')).toBeVisible();
  await app.openAccount('example.test');
  await app.getButton('Copy Password').click();
  await app.setSwitches({ site: 'up' });
  await app.getButton('Resend').click();
  await expect(app.getText('Account created')).toBeVisible();
  await expect(app.getText('Pending')).toBeHidden();
  const { password, otpSecret } = site.receivedPosts.at(-1).body;
  expect(password).toBe(await app.readClipboard());
  await expectCurrentTotp(app, otpSecret);
});

test.describe('with three accounts', () => {
  test.use({
    vault: { accounts: ['ann', 'bob', 'cy'].map((login) => ({ ...TEST_ACCOUNT, login })) },
  });

  test('check 10: backup round trip', async ({ app }) => {
    await app.startExport(PASSPHRASE);
    const backupText = await app.saveSharedFile();
    await app.reinstallApp();
    await app.completeSetup();

    await app.getButton('Restore a backup or import').click();
    await app.openEncryptedFile(backupText, 'a wrong passphrase');
    await expect(app.getText('Wrong passphrase or damaged file')).toBeVisible();
    await app.getButton('Back').click();
    await expect(app.getText('No accounts yet')).toBeVisible();

    await app.getButton('Restore a backup or import').click();
    await app.openEncryptedFile(backupText, PASSPHRASE);
    await expect(app.getHeading('3 new, 0 duplicates')).toBeVisible();
    await app.finishImport();
    await expect(app.getAccountRows()).toHaveCount(3);
  });
});

test('check 11: camera denied', async ({ app }) => {
  await app.setSwitches({ cameraDenied: true });
  await app.completeSetup();

  await app.openScanner();

  await expect(app.getText(/needs the camera to read QR codes/)).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
});

test('check 12: auto-lock', async ({ app }) => {
  await app.completeSetup();
  await app.openSetting('Auto-lock');
  await app.getRadio('After 1 minute').click();

  await app.runInBackground(2 * MINUTE_MS);

  await expect(app.getHeading('Enter your PIN')).toBeVisible();
  await expect(app.getText('Auto-lock')).toBeHidden();
});

test.describe('with an account for example.test', () => {
  test.use({ vault: { accounts: [TEST_ACCOUNT] } });

  test('check 5: sign-in', async ({ app, page, site }) => {
    await app.scanCode('qrauth:signin?url=https://example.test/auth&sid=s1');
    await expect(app.getButton('Send')).toBeEnabled();
    await expectAccessible(page);
    expect(site.receivedPosts).toEqual([]);

    await app.getButton('Send').click();

    await expect(app.getText('Signed in')).toBeVisible();
    const { login, password } = TEST_USER;
    expect(site.receivedPosts).toEqual([
      {
        path: '/auth',
        body: { sid: 's1', login, password, otp: expect.stringMatching(/^\d{6}$/) },
      },
    ]);
    await app.getButton('Done').click();
    await app.openAccount();
    await expect(app.getHeading('Last sign-ins')).toBeVisible();
    await expect(app.getText('Signed in')).toBeVisible();
  });

  test('check 6: rejected sign-in', async ({ app, page }) => {
    await app.setSwitches({ site: '401' });
    await app.scanCode(SIGN_IN_CODE);

    await app.getButton('Send').click();

    await expect(app.getText('Expired')).toBeVisible();
    await expectAccessible(page);
    await app.getButton('Close').click();
    await app.openAccount();
    await expect(app.getText('Rejected · 401')).toBeVisible();
  });

  test('check 7: offline sign-in', async ({ app, page, site }) => {
    await app.setSwitches({ airplaneMode: true });

    await app.scanCode(SIGN_IN_CODE);

    await expect(app.getHeading('Offline sign-in')).toBeVisible();
    await expect(app.getText(TEST_USER.login)).toBeVisible();
    await expectCurrentTotp(app, TEST_USER.otpSecret);
    await expect(app.getButton('Copy Login')).toBeVisible();
    await expect(app.getButton('Copy Password')).toBeVisible();
    await app.getButton('Hold to show Password').hover();
    await page.mouse.down();
    await expect(app.getText(TEST_USER.password)).toBeVisible();
    await page.mouse.up();
    await expect(app.getText(TEST_USER.password)).toBeHidden();
    expect(site.receivedPosts).toEqual([]);
  });

  test('check 8: HTTP target', async ({ app, site }) => {
    await app.scanCode('qrauth:signin?url=http://example.test/auth&sid=s1');

    await expect(app.getText(/It uses HTTP, so anyone on the network could read/)).toBeVisible();
    await expect(app.getButton('Send')).toBeDisabled();
    expect(site.receivedPosts).toEqual([]);
  });
});
