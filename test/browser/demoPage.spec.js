// The demo page, used only through its own controls.
import { generateTotp } from '../../dev/site/totp.js';
import { TEST_USER } from '../../dev/site/users.js';
import { getGreeting, saveTestLogin, scanAndSend } from './support/demoSteps.js';
import { expect, test } from './support/fixtures.js';

test('a newcomer signs the page in with nothing typed but a PIN', async ({ framedApp, page }) => {
  await saveTestLogin(framedApp, page);

  await scanAndSend(framedApp);

  await expect(getGreeting(page)).toBeVisible();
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

  await expect(getGreeting(page)).toBeVisible();
});

test('the typed form accepts an OTP once', async ({ clock, request, site }) => {
  const { login, password, otpSecret } = TEST_USER;
  const data = { login, password, otp: generateTotp(otpSecret, clock.getTime()) };
  const submitForm = async () => (await request.post(`${site.origin}/sign-in`, { data })).json();

  expect([await submitForm(), await submitForm()]).toEqual([{ ok: true }, { ok: false }]);
});

test('a registration code creates an account that then signs the page in', async ({
  framedApp,
  page,
  site,
}) => {
  const greeting = page.getByRole('heading', { name: 'Signed in as sam lee+1' });
  await framedApp.completeSetup();
  await page.getByRole('button', { name: 'Register' }).click();
  await page.getByLabel('New login').fill('sam lee+1');
  await expect(page.getByRole('link')).toHaveAttribute('href', /login=sam%20lee%2B1/);
  await scanAndSend(framedApp);
  await expect(greeting).toBeVisible();
  await framedApp.getButton('Done').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('The camera sees: Sign-in code')).toBeVisible();

  await scanAndSend(framedApp);

  await expect(greeting).toBeVisible();
  expect(site.receivedPosts.map(({ path }) => path)).toEqual(['/auth/register', '/auth']);
});

test('the values of the Offline panel sign the page in through its form', async ({
  framedApp,
  page,
  site,
}) => {
  await framedApp.completeSetup();
  await framedApp.addAccount({ otpSecret: TEST_USER.otpSecret });
  await page.getByRole('switch', { name: 'Airplane mode' }).check();
  await page.getByLabel('Point the camera at the sign-in code').check();
  await framedApp.openScanner();
  await expect(framedApp.getHeading('Offline sign-in')).toBeVisible();
  await page.getByRole('button', { name: 'Type a password' }).click();

  for (const [fieldName, buttonName, expectedValue] of [
    ['Login', 'Copy Login', TEST_USER.login],
    ['Password', 'Copy Password', TEST_USER.password],
    ['One-time code', /^Copy code/, /^\d{6}$/],
  ]) {
    await framedApp.getButton(buttonName).click();
    await expect.poll(() => framedApp.readClipboard()).toMatch(expectedValue);
    await page.getByRole('textbox', { name: fieldName }).fill(await framedApp.readClipboard());
  }
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(getGreeting(page)).toBeVisible();
  expect(site.receivedPosts).toEqual([]);
});

test('the same-phone link signs the page in', async ({ framedApp, page }) => {
  await saveTestLogin(framedApp, page);

  await page.getByRole('link', { name: 'Open it in the app' }).click();
  await framedApp.getButton('Send').click();
  await framedApp.getButton('Yes, I started it').click();

  await expect(getGreeting(page)).toBeVisible();
});

test.describe('in dark mode', () => {
  test.use({ colorScheme: 'dark' });

  test('the page fits a 1280 by 800 window', async ({ framedApp, page }) => {
    await expect(framedApp.getButton('Get started')).toBeInViewport({ ratio: 1 });
    await expect(page.locator('body')).toBeInViewport({ ratio: 1 });
  });
});
