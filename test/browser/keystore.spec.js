// What the user sees when the phone's keystore fails silently.
import { expect, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

test('Setup reports a key that was not written', async ({ app, page }) => {
  await app.setSwitches({ keystore: 'failsWrites' });

  await app.choosePin();

  await expect(page.getByRole('alert')).toContainText('secure storage didn’t take the change');
});

test.describe('with a saved account', () => {
  test.use({ vault: { accounts: [TEST_ACCOUNT] } });

  test('a lost key leads to Recovery and not to Setup', async ({ app }) => {
    await app.setSwitches({ keystore: 'failsReads' });

    await app.restartApp();

    await expect(app.getText('This vault’s key is missing')).toBeVisible();
  });
});
