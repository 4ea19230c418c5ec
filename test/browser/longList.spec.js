// Accounts with a usual vault of 200, in a list that has real layout.
import { expect, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

const ACCOUNT_COUNT = 200;
const accounts = Array.from({ length: ACCOUNT_COUNT }, (_, index) => ({
  ...TEST_ACCOUNT,
  title: `Site ${String(index).padStart(3, '0')}`,
}));

test.use({ vault: { accounts } });

test.beforeEach(async ({ app, page }) => {
  await app.getText('Site 000').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await app.getText('Site 080').count()).toBe(1);
  }).toPass({ intervals: [50] });
});

test('scrolling unmounts the rows that are far from the viewport', async ({ app }) => {
  await expect(app.getText('Site 030')).toHaveCount(0);
  expect(await app.getAccountRows().count()).toBeLessThan(ACCOUNT_COUNT / 4);
});

test('a search starts at the top of its results', async ({ app, page }) => {
  await page.getByRole('searchbox').fill('site');

  await expect(app.getText('Site 000')).toBeInViewport();
});

test('a tap on the current tab returns to the top', async ({ app }) => {
  await app.openTab('Accounts');

  await expect(app.getText('Site 000')).toBeInViewport();
});
