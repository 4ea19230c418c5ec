// The demo site with an address for a real phone, here a loopback one, and so without example.test.
import { startDemoServer } from '../../dev/site/server.js';
import { findFreePorts } from '../support/freePorts.js';
import { getGreeting, saveTestLogin, scanAndSend } from './support/demoSteps.js';
import { expect, test as base } from './support/fixtures.js';
import { APP_PORT } from './support/ports.js';

const test = base.extend({
  async site({ context }, provide) {
    const [port] = await findFreePorts(1);
    const publicSite = { url: `http://127.0.0.1:${port}`, hostname: '127.0.0.1', port };
    const server = await startDemoServer({ port: 0, appPort: APP_PORT, publicSite });
    await context.addInitScript((origin) => (globalThis.demoOrigin = origin), server.origin);
    await provide({ ...server, publicUrl: publicSite.url });
    await server.close();
  },
});

test('the app signs the page in by a post to the public address', async ({
  framedApp,
  page,
  site,
}) => {
  await saveTestLogin(framedApp, page);
  await framedApp.openTab('Settings');
  await framedApp.frame.getByRole('switch', { name: 'Allow HTTP sites' }).click();
  await framedApp.openTab('Accounts');
  await scanAndSend(framedApp);
  const publicResponse = page.waitForResponse(`${site.publicUrl}/auth`);

  await framedApp.getButton('Send anyway').click();

  expect((await publicResponse).status()).toBe(200);
  await expect(getGreeting(page)).toBeVisible();
});

for (const [method, path] of [
  ['GET', '/'],
  ['GET', '/demo/config'],
  ['POST', '/demo/switches'],
  ['POST', '/demo/reinstall'],
]) {
  test(`the public address does not serve ${method} ${path}`, async ({ request, site }) => {
    const response = await request.fetch(`${site.publicUrl}${path}`, { method });

    expect(response.status()).toBe(404);
  });
}

test('the controls refuse a request that names another host', async ({ request, site }) => {
  const headers = { Host: 'proxy.test' };

  const response = await request.get(`${site.origin}/demo/switches`, { headers });

  expect(response.status()).toBe(403);
});
