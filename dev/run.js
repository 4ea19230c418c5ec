// `npm run dev`: starts the demo server on PORT and the app's web build on APP_PORT, on loopback.
// PUBLIC_URL gives the demo site an address for a real phone: see docs/integration.md.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { startDemoServer } from './site/server.js';

const POLL_INTERVAL_MS = 250;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

async function isPortInUse(port, address) {
  const server = createServer().listen(port, address);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return false;
  } catch (error) {
    return error.code === 'EADDRINUSE';
  }
}

async function readFreePort(settingName, defaultPort) {
  const port = Number(process.env[settingName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    exitWithError(`${settingName} must be a port number from 1 to 65535.`);
  }
  // A browser may resolve localhost to either address.
  if ((await isPortInUse(port, '127.0.0.1')) || (await isPortInUse(port, '::1'))) {
    const example = `${settingName}=${port + 1} npm run dev`;
    exitWithError(`Port ${port} is in use. Set ${settingName} to a free port: ${example}`);
  }
  return port;
}

// An http address is listened on directly. An https address belongs to a proxy in front of PUBLIC_PORT.
async function readPublicSite() {
  if (!process.env.PUBLIC_URL) return undefined;
  const url = URL.parse(process.env.PUBLIC_URL);
  if (!['http:', 'https:'].includes(url?.protocol) || url.href !== `${url.origin}/`) {
    exitWithError('PUBLIC_URL must be an address without a path, such as http://192.168.1.20:4001');
  }
  if (url.protocol === 'https:') {
    return {
      url: url.origin,
      hostname: '127.0.0.1',
      port: await readFreePort('PUBLIC_PORT', 4001),
    };
  }
  const hostname = url.hostname.replace(/^\[|\]$/g, '');
  return { url: url.origin, hostname, port: Number(url.port || 80) };
}

function reportListenError(error) {
  if (!process.env.PUBLIC_URL) throw error;
  exitWithError(
    `PUBLIC_URL needs an address of this computer and a port of its own (${error.message}).`,
  );
}

function startExpo(appPort, demoOrigin, publicUrl = '') {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const args = ['start', import.meta.dirname, '--web', '--localhost', '--port', String(appPort)];
  return spawn(process.execPath, [cliPath, ...args], {
    // Expo prints addresses of its own on stdout. Its errors go to stderr.
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      // Without all three, Expo contacts outside hosts and announces itself on the network.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Headless mode otherwise prints a warning that it skipped this local check.
      EXPO_NO_WEB_SETUP: '0',
      EXPO_PUBLIC_DEMO_ORIGIN: demoOrigin,
      EXPO_PUBLIC_SITE_ORIGIN: publicUrl,
    },
  });
}

async function fetchWhenListening(url) {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response;
    await sleep(POLL_INTERVAL_MS);
  }
}

// Metro builds on the first request. Making that request here means the page opens with a ready app.
async function waitForBundle(appOrigin) {
  const html = await (await fetchWhenListening(appOrigin)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetchWhenListening(new URL(bundlePath, appOrigin));
  if (!response.ok) exitWithError(`The app failed to build:\n${(await response.json()).message}`);
  await response.body.cancel();
}

const port = await readFreePort('PORT', 4000);
const appPort = await readFreePort('APP_PORT', 8081);
if (port === appPort) exitWithError('PORT and APP_PORT must be different ports.');

const publicSite = await readPublicSite();
if (publicSite?.port === appPort) {
  exitWithError('PUBLIC_URL and APP_PORT must use different ports.');
}

const demoServer = await startDemoServer({ port, appPort, publicSite }).catch(reportListenError);
demoServer.setSwitches({ cameraImage: demoServer.accountImage });

const expo = startExpo(appPort, demoServer.origin, publicSite?.url);
process.on('exit', () => expo.kill());
process.on('SIGINT', () => expo.kill());
process.on('SIGTERM', () => expo.kill());
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));

console.log('Building the app. The first build takes about a minute.');
await waitForBundle(`http://127.0.0.1:${appPort}`);
console.log(`\nOpen ${demoServer.origin}\n\nCtrl-C stops everything.`);
