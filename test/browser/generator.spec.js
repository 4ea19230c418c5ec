// The Generator tab.
import { expect, test } from './support/fixtures.js';

test.use({ vault: { accounts: [] } });
test.beforeEach(({ app }) => app.openTab('Generator'));

const getValue = (page) => page.getByRole('group', { name: 'Generated value' });

test('the slider spans lengths 8 to 64', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Length' });
  await slider.hover();
  await page.mouse.down();
  const { y } = await slider.boundingBox();

  await page.mouse.move(389, y, { steps: 4 });
  await expect(getValue(page)).toHaveText(/^.{64}$/);
  await page.mouse.move(0, y, { steps: 4 });
  await expect(getValue(page)).toHaveText(/^.{8}$/);
});

test('the last character class cannot be turned off', async ({ app, page }) => {
  for (const name of ['Lowercase', 'Uppercase', 'Symbols']) await app.getSwitch(name).click();

  await expect(getValue(page)).toHaveText(/^\d{20}$/);
  await expect(app.getSwitch('Digits')).toBeDisabled();
});

for (const [mode, pattern] of [
  ['Password', /^.{20}$/],
  ['Two-factor key', /^[A-Z2-7]{32}$/],
]) {
  test(`a generated ${mode.toLowerCase()} starts a new account`, async ({ app, page }) => {
    await app.getRadio(mode).click();
    await expect(getValue(page)).toHaveText(pattern);
    const value = await getValue(page).textContent();

    await app.getButton('Use in a new account').click();

    await expect(app.getField(mode)).toHaveValue(value);
  });
}
