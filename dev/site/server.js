// The demo server: the demo page, its controls and the site that plays example.test.
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import express from 'express';

import { createControls, drawCode } from './controls.js';
import { DEMO_HOST, LOOPBACK_HOSTS } from './defaults.js';
import { createExampleSite, PHONE_PATHS } from './exampleSite.js';
import { formatAccountCode, formatOtpKeyCode, TEST_USER } from './users.js';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

// The app runs on another port, so a browser applies CORS to it. A phone does not.
function allowLoopbackOrigins(request, response, next) {
  const origin = request.get('Origin');
  if (LOOPBACK_HOSTS.includes(URL.parse(origin)?.hostname)) {
    response.set({
      'Access-Control-Allow-Origin': origin,
      'Access-Control-Allow-Headers': '*',
      'Access-Control-Expose-Headers': 'Date',
      Vary: 'Origin',
    });
  }
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
}

// A request that names another host came through a proxy or a rebound DNS name.
function requireLoopbackHost(request, response, next) {
  if (LOOPBACK_HOSTS.includes(request.hostname)) next();
  else response.sendStatus(403);
}

function requirePhonePath(request, response, next) {
  if (PHONE_PATHS.includes(request.path)) next();
  else response.sendStatus(404);
}

async function startServer(app, { port, hostname }) {
  const server = app.listen(port, hostname);
  await once(server, 'listening');
  return server;
}

async function stopServer(server) {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

/**
 * port: 0 takes any free port.
 * publicSite: optional { url, hostname, port }. The codes then carry `url`, and a second server on
 *   `hostname` and `port` takes the phone's two posts and nothing else.
 */
export async function startDemoServer({ port, appPort, publicSite, getTime = Date.now }) {
  const siteUrl = new URL(publicSite?.url ?? `https://${DEMO_HOST}`);
  const controls = createControls();
  const site = createExampleSite({
    siteUrl: siteUrl.origin,
    getSwitches: controls.getSwitches,
    getTime,
  });
  const config = {
    appPort,
    siteUrl: siteUrl.origin,
    login: TEST_USER.login,
    password: TEST_USER.password,
    accountImage: await drawCode(formatAccountCode(siteUrl.host)),
    otpKeyImage: await drawCode(formatOtpKeyCode(siteUrl.hostname)),
  };

  const app = express();
  app.use(requireLoopbackHost, allowLoopbackOrigins);
  app.use(express.static(resolvePath('public')));
  app.use('/examples/site', express.static(resolvePath('../../examples/site')));
  app.get('/demo/config', (request, response) => response.json(config));
  app.use('/demo', controls.router);
  app.use(site.router);

  const servers = [await startServer(app, { port, hostname: '127.0.0.1' })];
  if (publicSite) {
    const publicApp = express().use(requirePhonePath, allowLoopbackOrigins, site.router);
    servers.push(await startServer(publicApp, publicSite));
  }

  return {
    origin: `http://localhost:${servers[0].address().port}`,
    accountImage: config.accountImage,
    setSwitches: controls.setSwitches,
    reinstallApp: controls.reinstallApp,
    users: site.users,
    receivedPosts: site.receivedPosts,
    close: () => Promise.all(servers.map(stopServer)),
  };
}
