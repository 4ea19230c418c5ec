// The demo server: the demo page, its controls and the site that plays example.test.
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import express from 'express';

import { createControls, drawCode } from './controls.js';
import { DEMO_HOST, LOOPBACK_HOSTS } from './defaults.js';
import { createExampleSite } from './exampleSite.js';
import { ACCOUNT_CODE, OTP_KEY_CODE, TEST_USER } from './users.js';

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

// port 0 takes any free port.
export async function startDemoServer({ port, appPort, getTime = Date.now }) {
  const controls = createControls();
  const site = createExampleSite({
    siteUrl: `https://${DEMO_HOST}`,
    getSwitches: controls.getSwitches,
    getTime,
  });

  const app = express();
  app.use(allowLoopbackOrigins);
  app.use(express.static(resolvePath('public')));
  app.use('/examples/site', express.static(resolvePath('../../examples/site')));
  app.get('/demo/config', async (request, response) => {
    response.json({
      appPort,
      login: TEST_USER.login,
      password: TEST_USER.password,
      accountImage: await drawCode(ACCOUNT_CODE),
      otpKeyImage: await drawCode(OTP_KEY_CODE),
    });
  });
  app.use('/demo', controls.router);
  app.use(site.router);

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    origin: `http://localhost:${server.address().port}`,
    setSwitches: controls.setSwitches,
    reinstallApp: controls.reinstallApp,
    users: site.users,
    receivedPosts: site.receivedPosts,

    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
