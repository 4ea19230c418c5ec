// `npm run dev` as a process: its port checks and its shutdown.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { parseScannedCode } from '../../core/codes/parse.js';
import { findFreePorts, listenOnFreePort } from '../support/freePorts.js';

let runner;

afterEach(() => runner.kill());

async function getFreePorts() {
  const [PORT, APP_PORT, PUBLIC_PORT] = await findFreePorts(3);
  return { PORT, APP_PORT, PUBLIC_PORT };
}

async function isListening(port) {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function waitUntilListening(port) {
  while (runner.exitCode === null && !(await isListening(port))) await sleep(200);
}

async function fetchCodeUrl(port) {
  const response = await fetch(`http://127.0.0.1:${port}/auth/codes`, { method: 'POST' });
  return parseScannedCode((await response.json()).text).url;
}

// Resolves when the runner has exited and every process that inherited its stderr has too.
async function runToExit(settings) {
  runner = spawn(process.execPath, ['dev/run.js'], { env: { ...process.env, ...settings } });
  const [stderr, [exitCode]] = await Promise.all([text(runner.stderr), once(runner, 'exit')]);
  return { stderr, exitCode };
}

test.each(['PORT', 'APP_PORT'])('a busy port names the setting %s', async (settingName) => {
  const server = await listenOnFreePort();
  const { port } = server.address();
  const result = await runToExit({ ...(await getFreePorts()), [settingName]: port });
  server.close();
  expect(result).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining(`Port ${port} is in use. Set ${settingName} to a free port`),
  });
});

test('a setting that is not a port number is named', async () => {
  expect(await runToExit({ PORT: 'http' })).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('PORT must be a port number'),
  });
});

test('equal ports are refused', async () => {
  const { PORT } = await getFreePorts();
  expect(await runToExit({ PORT, APP_PORT: PORT })).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('must be different'),
  });
});

test.each(['127.0.0.1:4001', 'ftp://127.0.0.1', 'http://127.0.0.1:4001/auth'])(
  'PUBLIC_URL=%s is refused with an example',
  async (PUBLIC_URL) => {
    expect(await runToExit({ ...(await getFreePorts()), PUBLIC_URL })).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('PUBLIC_URL must be an address without a path, such as'),
    });
  },
);

test('a PUBLIC_URL on the port of the demo page is refused', async () => {
  const ports = await getFreePorts();
  expect(await runToExit({ ...ports, PUBLIC_URL: `http://127.0.0.1:${ports.PORT}` })).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('a port of its own'),
  });
});

test('PUBLIC_URL is listened on, and the codes carry it', async () => {
  const { PORT, APP_PORT, PUBLIC_PORT } = await getFreePorts();
  const PUBLIC_URL = `http://127.0.0.1:${PUBLIC_PORT}`;
  runToExit({ PORT, APP_PORT, PUBLIC_URL });
  await waitUntilListening(PUBLIC_PORT);

  expect(await fetchCodeUrl(PORT)).toBe(`${PUBLIC_URL}/auth`);
});

test('an https PUBLIC_URL is served on PUBLIC_PORT, for a proxy', async () => {
  const ports = await getFreePorts();
  runToExit({ ...ports, PUBLIC_URL: 'https://proxy.test' });
  await waitUntilListening(ports.PUBLIC_PORT);

  expect(await fetchCodeUrl(ports.PORT)).toBe('https://proxy.test/auth');
});

test('SIGINT stops both servers', async () => {
  const { PORT, APP_PORT } = await getFreePorts();
  const result = runToExit({ PORT, APP_PORT });
  await waitUntilListening(APP_PORT);
  expect(await isListening(PORT)).toBe(true);

  runner.kill('SIGINT');

  expect((await result).exitCode).toBe(0);
  expect([await isListening(PORT), await isListening(APP_PORT)]).toEqual([false, false]);
});
