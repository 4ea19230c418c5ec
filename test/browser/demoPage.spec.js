// The demo page, used only through its own controls.
import { TEST_USER } from '../../dev/site/users.js';
import { expect, test } from './support/fixtures.js';

test('a newcomer signs the page in with nothing typed but a PIN', async ({ framedApp, page }) => {
  await framedApp.completeSetup();
  await expect(page.getByText('The camera sees: Account code')).toBeVisible();
  await framedApp.getButton('Scan code').click();
  await framedApp.saveAccount();
  await expect(page.getByText('The camera sees: Sign-in code')).toBeVisible();

  await framedApp.getButton('Scan').click();
  await framedApp.getButton('Send').click();

  await expect(page.getByRole('heading', { name: 'Signed in as jane.doe' })).toBeVisible();
});

test('the text box shows its text to the camera', async ({ framedApp, page }) => {
  await framedApp.completeSetup();

  await page.getByLabel('Text to show as a code').fill('qrauth:account?host=shop.test&login=zoë');
  await expect(page.getByText('The camera sees: Your text')).toBeVisible();
  await framedApp.openScanner();

  await expect(framedApp.getField('Login')).toHaveValue('zoë');
});

test('a switch on the page reaches the app', async ({ framedApp, page }) => {
  await page.getByRole('switch', { name: 'Camera denied' }).check();
  await framedApp.completeSetup();

  await framedApp.openScanner();

  await expect(framedApp.getButton('Open settings')).toBeVisible();
});

test('a reinstall returns the app to Setup', async ({ framedApp, page }) => {
  await framedApp.completeSetup();

  await page.getByRole('button', { name: 'Reinstall the app' }).click();

  await expect(framedApp.getButton('Get started')).toBeVisible();
});

test('the site replaces an expired code', async ({ framedApp, page }) => {
  const image = page.getByRole('img', { name: 'Sign-in code' });
  const firstSource = await image.getAttribute('src');

  await framedApp.clock.advance(2 * 60_000);

  await expect(image).not.toHaveAttribute('src', firstSource);
});

test('the typed form signs the page in', async ({ page, site }) => {
  await page.goto(site.origin);
  await page.getByRole('button', { name: 'Type a password' }).click();
  await page.getByRole('textbox', { name: 'Login' }).fill(TEST_USER.login);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_USER.password);

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Signed in as jane.doe' })).toBeVisible();
});

test.describe('in dark mode', () => {
  test.use({ colorScheme: 'dark' });

  test('the page fits a 1280 by 800 window', async ({ framedApp, page }) => {
    await expect(framedApp.getButton('Get started')).toBeInViewport({ ratio: 1 });
    await expect(page.locator('body')).toBeInViewport({ ratio: 1 });
  });
});
