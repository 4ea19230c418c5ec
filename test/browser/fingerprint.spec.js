// Fingerprint unlock, through the stand-in sensor.
import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
  await app.setSwitches({ fingerprint: 'enrolled' });
  await app.choosePin();
  await app.getButton('Use fingerprint').click();
  await app.answerSystemDialog('Touch the sensor');
});

test('a fingerprint unlocks the vault', async ({ app }) => {
  await app.getButton('Lock now').click();
  await app.getButton('Use fingerprint').click();

  await app.answerSystemDialog('Touch the sensor');

  await expect(app.getHeading('Accounts')).toBeVisible();
});

test('a cancelled prompt leaves the vault locked, and the PIN still unlocks it', async ({
  app,
}) => {
  await app.getButton('Lock now').click();
  await app.getButton('Use fingerprint').click();

  await app.answerSystemDialog('Cancel');

  await expect(app.getButton('Use fingerprint')).toBeVisible();
  await app.enterPin();
  await expect(app.getHeading('Accounts')).toBeVisible();
});

for (const fingerprint of ['changed', 'none']) {
  test(`enrolment "${fingerprint}" turns fingerprint unlock off`, async ({ app, page }) => {
    await app.getButton('Lock now').click();
    await app.getButton('Use fingerprint').click();
    await app.answerSystemDialog('Cancel');
    await app.setSwitches({ fingerprint });

    await app.restartApp();

    await expect(page.getByRole('alert')).toContainText('fingerprint unlock is off');
    await expect(app.getButton('Use fingerprint')).toBeHidden();
    await app.enterPin();
    await expect(app.getHeading('Accounts')).toBeVisible();
  });
}

test('a fingerprint unlocks the vault after a cold start', async ({ app }) => {
  await app.getButton('Lock now').click();
  await app.getButton('Use fingerprint').click();
  await app.answerSystemDialog('Cancel');

  await app.restartApp();
  await app.answerSystemDialog('Touch the sensor');

  await expect(app.getHeading('Accounts')).toBeVisible();
});
