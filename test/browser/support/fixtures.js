// The `test` that browser tests import: a demo server per test, the app driver and the guards.
import { expect, test as base } from '@playwright/test';

import { startDemoServer } from '../../../dev/site/server.js';
import { AppDriver } from './AppDriver.js';
import { expectAccessible, watchContext } from './guards.js';
import { APP_PORT } from './ports.js';
import { seedVault } from './seedVault.js';

export { expect, expectAccessible };

export const test = base.extend({
  // With test.use({ vault: { accounts: [fields] } }), `app` starts on Accounts with those accounts.
  vault: [null, { option: true }],

  // One running clock for the browser and the site, which a test can move forward.
  async clock({ context }, provide) {
    let offsetMs = 0;
    await context.clock.install();
    await provide({
      getTime: () => Date.now() + offsetMs,
      async advance(durationMs) {
        offsetMs += durationMs;
        await context.clock.fastForward(durationMs);
      },
    });
  },

  // This test's own demo server. Call site.allowFailures() before a post that is meant to fail.
  site: [
    async ({ context, clock }, provide) => {
      const server = await startDemoServer({ port: 0, appPort: APP_PORT, getTime: clock.getTime });
      await context.addInitScript((origin) => (globalThis.demoOrigin = origin), server.origin);
      const findings = watchContext(context);
      let areFailuresAllowed = false;

      await provide({ ...server, allowFailures: () => (areFailuresAllowed = true) });

      // Asserted first, because closing the server breaks the app's event stream.
      expect.soft(findings.consoleErrors, 'console errors').toEqual([]);
      expect.soft(findings.outsideRequests, 'requests outside loopback').toEqual([]);
      if (!areFailuresAllowed) expect.soft(findings.siteFailures, 'failed posts').toEqual([]);
      await server.close();
    },
    { auto: true },
  ],

  async page({ page }, provide, testInfo) {
    await provide(page);
    if (testInfo.status === 'passed') await expectAccessible(page);
  },

  // The app alone: freshly installed, or unlocked if the `vault` option is set.
  async app({ page, site, clock, vault }, provide) {
    const app = new AppDriver({ frame: page.mainFrame(), site, clock });
    if (vault) await seedVault(page, vault.accounts, clock.getTime);
    await page.goto('/');
    if (vault) await app.unlockVault();
    await provide(app);
  },

  // The app in the demo page's phone frame, freshly installed. `page` is then the demo page.
  async framedApp({ page, site, clock }, provide) {
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.goto(site.origin);
    const [frame] = page.mainFrame().childFrames();
    await provide(new AppDriver({ frame, site, clock }));
  },
});
