// Sign-in when the site fails or cannot be reached, and the copied values of the Offline panel.
import { REQUEST_TIMEOUT_MS, SECOND_MS } from '../../constants/timings.js';
import { TOTP_PERIOD_MS } from '../../dev/site/totp.js';
import { TEST_USER } from '../../dev/site/users.js';
import { SIGN_IN_CODE } from './support/AppDriver.js';
import { expect, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

test.use({ vault: { accounts: [TEST_ACCOUNT] } });

async function sendSignIn(app, switches) {
  await app.setSwitches(switches);
  await app.scanCode(SIGN_IN_CODE);
  await app.getButton('Send').click();
}

test('a 500 offers Retry, which sends a fresh OTP', async ({ app, clock, site }) => {
  await sendSignIn(app, { site: '500' });
  await expect(app.getText(/error 500/)).toBeVisible();
  await app.setSwitches({ site: 'up' });
  await clock.advance(TOTP_PERIOD_MS);

  await app.getButton('Retry').click();

  await expect(app.getText('Signed in')).toBeVisible();
  const [firstPost, secondPost] = site.receivedPosts;
  expect(secondPost.body.otp).not.toBe(firstPost.body.otp);
});

test('the site refuses a wrong password, and the app shows its message', async ({
  app,
  page,
  site,
}) => {
  site.allowFailures();
  site.users.register({ login: 'sam', password: 'right password' });
  await app.addAccount({ login: 'sam', password: 'wrong password' });
  await app.scanCode(SIGN_IN_CODE);

  await page.getByRole('radio', { name: /^sam/ }).click();
  await app.getButton('Send').click();

  await expect(app.getText('Wrong login, password or code.')).toBeVisible();
});

test('a site that is down opens the Offline panel', async ({ app }) => {
  await sendSignIn(app, { site: 'down' });

  await expect(app.getHeading('Offline sign-in')).toBeVisible();
  await expect(app.getText(/couldn’t be reached/)).toBeVisible();
});

test('a slow site opens the Offline panel after the timeout', async ({ app, clock, site }) => {
  await sendSignIn(app, { site: 'slow' });
  await expect.poll(() => site.receivedPosts).toHaveLength(1);

  await clock.advance(REQUEST_TIMEOUT_MS);

  await expect(app.getHeading('Offline sign-in')).toBeVisible();
  await expect(app.getText(/didn’t answer within 15 seconds/)).toBeVisible();
});

test('a copied password is cleared after 30 s, with the app in the background', async ({
  app,
  clock,
}) => {
  await app.setSwitches({ airplaneMode: true });
  await app.scanCode(SIGN_IN_CODE);
  await app.getButton('Copy Password').click();
  await expect(app.getText('Copied. The clipboard clears in 30 seconds.')).toBeVisible();
  await app.setSwitches({ inBackground: true });

  await clock.advance(20 * SECOND_MS);
  expect(await app.readClipboard()).toBe(TEST_USER.password);
  await clock.advance(10 * SECOND_MS);

  await expect.poll(() => app.readClipboard()).toBe('');
});
