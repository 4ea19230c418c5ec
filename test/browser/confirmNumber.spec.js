// Number confirmation, between the app and the demo page.
import { getGreeting, saveTestLogin, scanAndSend } from './support/demoSteps.js';
import { expect, test } from './support/fixtures.js';

// The site's numbers have four digits.
const WRONG_NUMBER = '00000';

async function submitNumber(page, number) {
  await page.getByRole('textbox', { name: 'Number on your phone' }).fill(number);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

test.beforeEach(async ({ framedApp, page }) => {
  await page.getByRole('switch', { name: 'Site asks for a number' }).check();
  await saveTestLogin(framedApp, page);
  await scanAndSend(framedApp);
});

test('the number that the app shows, with its warning, signs the page in', async ({
  framedApp,
  page,
}) => {
  await expect(framedApp.getText(/^Never give this code to anyone/)).toBeVisible();

  await submitNumber(page, await framedApp.getText(/^\d{4}$/).textContent());

  await expect(getGreeting(page)).toBeVisible();
});

test('three wrong numbers cancel the sign-in and bring a new code', async ({ page }) => {
  for (let count = 0; count < 2; count += 1) {
    await submitNumber(page, WRONG_NUMBER);
    await expect(page.getByText('That isn’t the number on your phone.')).toBeVisible();
  }

  await submitNumber(page, WRONG_NUMBER);

  await expect(page.getByText('That sign-in was cancelled.')).toBeVisible();
  await expect(page.getByText('The camera sees: Sign-in code')).toBeVisible();
});
