// Every screen passes axe in both appearances, and clips no text on a small phone in any language.
import { LANGUAGES } from '../../locales/index.js';
import { defineTourTests } from './support/defineTourTests.js';
import { findClippedTexts, setSystemLanguage, setTextScale } from './support/displaySettings.js';
import { expect, expectAccessible } from './support/fixtures.js';

const SMALL_PHONE = { width: 320, height: 568 };

async function expectNoClipping(page, screenName) {
  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_PHONE);
  for (const language of Object.keys(LANGUAGES)) {
    await setSystemLanguage(page, language);
    await setTextScale(page, 2);
    expect.soft(await findClippedTexts(page), `${screenName} in ${language}`).toEqual([]);
  }
  await setSystemLanguage(page, 'en');
  await setTextScale(page, 1);
  await page.setViewportSize(viewport);
}

defineTourTests('is accessible', async (page, screenName) => {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  await expectNoClipping(page, screenName);
});
