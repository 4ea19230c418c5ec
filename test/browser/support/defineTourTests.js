// Defines one test for each tour, which calls `inspectScreen(page, name)` at every stop.
import { TOURS } from '../tours/index.js';
import { expect, test } from './fixtures.js';

const TOUR_TIMEOUT_MS = 400_000;

export function defineTourTests(title, inspectScreen) {
  for (const [tourName, { vault, run }] of Object.entries(TOURS)) {
    test.describe(tourName, () => {
      test.use({ vault });

      test(title, async ({ app, page }) => {
        test.setTimeout(TOUR_TIMEOUT_MS);

        // `expected` is a locator, or a text that shows that the screen is ready.
        async function captureScreen(name, expected) {
          await expect(expected.waitFor ? expected : app.getText(expected).first()).toBeVisible();
          await page.mouse.move(0, 0);
          await inspectScreen(page, `${tourName}-${name}`);
        }
        await run({ app, page, captureScreen });
      });
    });
  }
}
