// Loopback ports that the operating system chooses.
import { once } from 'node:events';
import { createServer } from 'node:net';

// `listener` is an Express app or a Node server.
export async function listenOnFreePort(listener = createServer()) {
  const server = listener.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

export async function findFreePorts(count) {
  const servers = await Promise.all(Array.from({ length: count }, () => listenOnFreePort()));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}
