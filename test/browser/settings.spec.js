// Settings, Vault check, Activity and About.
import { MINUTE_MS, SECOND_MS } from '../../constants/timings.js';
import { TEST_PIN } from '../support/createTestCore.js';
import { SIGN_IN_CODE } from './support/AppDriver.js';
import { expect, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

const SHORT = { title: 'Short', host: 'short.test', login: 'jane', password: 'tiny' };
const REUSED = {
  title: 'Reused',
  host: 'reused.test',
  login: 'jane',
  password: TEST_ACCOUNT.password,
};

test.use({ vault: { accounts: [TEST_ACCOUNT, SHORT, REUSED] } });

async function chooseSetting(app, label, choice) {
  await app.openSetting(label);
  await app.getRadio(choice).click();
  await expect(app.getRadio(choice)).toBeChecked();
}

test('a changed PIN replaces the old one', async ({ app }) => {
  await app.openSetting('Change PIN');
  for (const pin of [TEST_PIN, '13579', '13579']) await app.enterPin(pin, 'Continue');
  await expect(app.getText('Your PIN has been changed.')).toBeVisible();

  await app.restartApp();
  await app.enterPin(TEST_PIN);
  await expect(app.getText(/^Wrong PIN/)).toBeVisible();
  await app.unlockVault('13579');
});

test('fingerprint unlock is turned on and off with the PIN', async ({ app }) => {
  await app.setSwitches({ fingerprint: 'enrolled' });
  await app.openTab('Settings');
  const fingerprintSwitch = app.getSwitch('Fingerprint unlock');

  await fingerprintSwitch.click();
  await app.enterPin(TEST_PIN, 'Continue');
  await app.answerSystemDialog('Touch the sensor');
  await expect(fingerprintSwitch).toBeChecked();

  await fingerprintSwitch.click();
  await app.enterPin(TEST_PIN, 'Continue');
  await expect(fingerprintSwitch).not.toBeChecked();
});

test('a longer auto-lock time applies, and unlocking returns to the same screen', async ({
  app,
}) => {
  await chooseSetting(app, 'Auto-lock', 'After 5 minutes');

  await app.runInBackground(4 * MINUTE_MS);
  await expect(app.getHeading('Auto-lock')).toBeVisible();
  await app.runInBackground(6 * MINUTE_MS);
  await app.unlockVault();
  await expect(app.getHeading('Auto-lock')).toBeVisible();
});

test('a shorter clipboard time applies', async ({ app, clock }) => {
  await chooseSetting(app, 'Clear clipboard', 'After 10 seconds');
  await app.getButton('Back').click();
  await app.openTab('Generator');
  await app.getButton('Copy').click();
  await expect(app.getText(/clears in 10 seconds/)).toBeVisible();

  await clock.advance(10 * SECOND_MS);

  await expect.poll(() => app.readClipboard()).toBe('');
});

test('with HTTP allowed, every send has to be confirmed', async ({ app, site }) => {
  await app.setSwitches({ site: '500' });
  await app.openTab('Settings');
  await app.getSwitch('Allow HTTP sites').click();
  await app.openTab('Accounts');
  await app.scanCode(SIGN_IN_CODE.replace('https', 'http'));

  await app.getButton('Send').click();
  await app.getButton('Send anyway').click();
  await app.getButton('Retry').click();

  await expect(app.getHeading('Send without encryption?')).toBeVisible();
  expect(site.receivedPosts).toHaveLength(1);
});

test('the dark appearance overrides a light system, also after a restart', async ({ app }) => {
  await chooseSetting(app, 'Appearance', 'Dark');
  await app.restartApp();

  await expect(app.getHeading('Enter your PIN')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('Integration info copies a format', async ({ app }) => {
  await app.openSetting('Integration info');
  await app.getButton('Copy Sign-in code').click();

  await expect
    .poll(() => app.readClipboard())
    .toBe('qrauth:signin?url=<https URL>&sid=<session id>');
});

test('About leads to the licence texts', async ({ app }) => {
  await app.openSetting('About');
  await app.getButton('Open-source licences').click();
  await app.getButton(/^@babel\/runtime/).click();

  await expect(app.getText(/Permission is hereby granted/)).toBeVisible();
});

test('a Vault check finding leads to its fix', async ({ app }) => {
  await app.openSetting('Vault check');
  await expect(app.getHeading('Reused passwords (2)')).toBeVisible();
  await expect(app.getHeading('Short passwords (1)')).toBeVisible();

  await app.getButton(/^Reused/).click();
  await app.getField('Password').fill('a new and unique password');
  await app.getButton('Save').click();

  await expect(app.getHeading('1 account needs attention')).toBeVisible();
});

test('Activity lists sign-ins by day, and filters them by result and text', async ({
  app,
  page,
}) => {
  for (const [siteState, closeLabel] of [
    ['up', 'Done'],
    ['401', 'Close'],
  ]) {
    await app.setSwitches({ site: siteState });
    await app.scanCode(SIGN_IN_CODE);
    await app.getButton('Send').click();
    await app.getButton(closeLabel).click();
  }
  await app.openTab('Activity');
  const rows = app.getButton(/^Example/);

  await expect(app.getHeading('Today')).toBeVisible();
  await expect(rows).toHaveText([/Rejected/, /Signed in/]);
  await app.getRadio('Rejected').click();
  await expect(rows).toHaveText([/Rejected/]);
  await page.getByRole('searchbox').fill('nobody');
  await expect(app.getHeading('No matches')).toBeVisible();
});
