// `npm run dev` as a process: its port checks and its shutdown.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

let runner;

afterEach(() => runner.kill());

async function listenOnFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

async function getFreePorts() {
  const servers = [await listenOnFreePort(), await listenOnFreePort()];
  const [PORT, APP_PORT] = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return { PORT, APP_PORT };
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

test('SIGINT stops both servers', async () => {
  const { PORT, APP_PORT } = await getFreePorts();
  const result = runToExit({ PORT, APP_PORT });
  while (runner.exitCode === null && !(await isListening(APP_PORT))) await sleep(200);
  expect(await isListening(PORT)).toBe(true);

  runner.kill('SIGINT');

  expect((await result).exitCode).toBe(0);
  expect([await isListening(PORT), await isListening(APP_PORT)]).toEqual([false, false]);
});
