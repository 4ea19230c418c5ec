// Saves every screen and state to screenshots/, light and dark.
import { defineTourTests } from '../../test/browser/support/defineTourTests.js';
import { setSystemLanguage, setTextScale } from '../../test/browser/support/displaySettings.js';

const SCREEN_LANGUAGE = process.env.SCREEN_LANGUAGE || 'en';
const TEXT_SCALE = Number(process.env.TEXT_SCALE || 1);

defineTourTests('is captured', async (page, screenName) => {
  await setSystemLanguage(page, SCREEN_LANGUAGE);
  await setTextScale(page, TEXT_SCALE);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // The media change reaches React on the next frame.
    await page.waitForTimeout(150);
    await page.screenshot({
      path: `screenshots/${colorScheme}/${screenName}.png`,
      animations: 'disabled',
    });
  }
  // The tours find their way by the English labels.
  await setSystemLanguage(page, 'en');
  await setTextScale(page, 1);
});
