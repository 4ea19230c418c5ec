// The 14-day PIN reminder and the banner for changes that no backup holds.
import { DAY_MS } from '../../constants/timings.js';
import { TEST_PIN } from '../support/createTestCore.js';
import { PASSPHRASE } from '../support/nodeBackup.js';
import { enableFingerprint } from './support/enableFingerprint.js';
import { expect, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

const REMINDER_TEXT = 'Still know your PIN?';
const BANNER_TEXT = 'Back up your changes';

test.use({ vault: { accounts: [TEST_ACCOUNT] } });

async function unlockByFingerprintAfter(app, dayCount) {
  await app.runInBackground(dayCount * DAY_MS);
  await app.answerSystemDialog('Touch the sensor');
  await expect(app.getAccountRows()).toHaveCount(1);
}

test.describe('after 14 days without the PIN', () => {
  test.beforeEach(async ({ app }) => {
    await enableFingerprint(app);
    await unlockByFingerprintAfter(app, 14);
  });

  test('practising the PIN ends the reminder', async ({ app }) => {
    await app.getButton('Practise').click();
    await app.enterPin(TEST_PIN, 'Continue');

    await expect(app.getAccountRows()).toHaveCount(1);
    await expect(app.getText(REMINDER_TEXT)).toBeHidden();
  });

  test('a skipped reminder returns after another 14 days', async ({ app }) => {
    await app.getButton('Not now').click();
    await expect(app.getText(REMINDER_TEXT)).toBeHidden();

    await unlockByFingerprintAfter(app, 13);
    await expect(app.getText(REMINDER_TEXT)).toBeHidden();
    await unlockByFingerprintAfter(app, 1);
    await expect(app.getText(REMINDER_TEXT)).toBeVisible();
  });

  test('a user who forgot the PIN reaches Export with the fingerprint', async ({ app }) => {
    await app.getButton('Practise').click();
    await app.getButton('I’ve forgotten it').click();
    await app.getButton('Export a backup').click();
    await app.answerSystemDialog('Touch the sensor');

    await expect(app.getField('Passphrase')).toBeVisible();
  });
});

test('the backup banner goes with a kept export and returns with a change', async ({ app }) => {
  await app.startExport(PASSPHRASE);
  await app.saveSharedFile();
  await app.getButton('Yes, I kept it').click();
  await expect(app.getAccountRows()).toHaveCount(1);
  await expect(app.getButton(BANNER_TEXT)).toBeHidden();

  await app.addAccount({ login: 'second' });

  await expect(app.getButton(BANNER_TEXT)).toBeVisible();
});

test('the backup banner stays after a cancelled share sheet', async ({ app }) => {
  await app.startExport(PASSPHRASE);
  await app.answerSystemDialog('Cancel');
  await app.getButton('Back').click();

  await expect(app.getButton(BANNER_TEXT)).toBeVisible();
});
