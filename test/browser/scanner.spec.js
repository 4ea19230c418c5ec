// The Scanner's unknown-code toast and its way back from a denied camera.
import { ACCOUNT_CODE, TEST_USER } from '../../dev/site/users.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test.use({ vault: { accounts: [] } });

test('an unknown code shows a toast, and scanning continues', async ({ app, page }) => {
  await app.scanCode('https://example.test/menu');
  await expect(page.getByRole('alert')).toContainText('This isn’t a sign-in');
  await expectAccessible(page);

  await app.showCode(ACCOUNT_CODE);

  await expect(app.getField('Login')).toHaveValue(TEST_USER.login);
});

test('scanning starts once the camera is allowed in the system settings', async ({ app }) => {
  await app.setSwitches({ cameraDenied: true });
  await app.scanCode(ACCOUNT_CODE);

  await app.getButton('Open settings').click();
  await app.answerSystemDialog('Allow the camera');

  await expect(app.getField('Login')).toHaveValue(TEST_USER.login);
});
