// The real site client against a real HTTP server on loopback.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { classifyResponse } from '../../../core/signin/outcome.js';
import { createSiteClient } from '../../../core/signin/siteClient.js';

const BODY = { sid: 's1', login: 'jane', password: 'pä"ss' };
let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/auth`;
}

async function postAndClassify(url, options) {
  return classifyResponse(await createSiteClient(fetch, options).post(url, BODY), Date.now());
}

afterEach(() => {
  jest.useRealTimers();
  server?.closeAllConnections();
  server?.close();
});

test('posts the body as JSON', async () => {
  let received;
  const url = await startServer(async (request, response) => {
    received = [request.method, request.headers['content-type'], await json(request)];
    response.end('{"ok":true}');
  });

  expect(await postAndClassify(url)).toMatchObject({ result: 'ok', httpStatus: 200 });
  expect(received).toEqual(['POST', 'application/json', BODY]);
});

test('does not follow a 307', async () => {
  const paths = [];
  const url = await startServer((request, response) => {
    paths.push(request.url);
    response.writeHead(307, { Location: '/elsewhere' }).end();
  });

  expect(await postAndClassify(url)).toMatchObject({ result: 'rejected', reason: 'redirect' });
  expect(paths).toEqual(['/auth']);
});

test('times out on a stalled body', async () => {
  const url = await startServer((_, response) => response.write('{"ok":'));

  await expect(postAndClassify(url, { timeoutMs: 200 })).rejects.toMatchObject({ code: 'timeout' });
});

test('stops reading an endless body and closes the connection', async () => {
  let closed;
  const url = await startServer((_, response) => {
    const timer = setInterval(() => response.write(' '.repeat(16_384)), 1);
    closed = once(response, 'close').then(() => clearInterval(timer));
  });

  expect(await postAndClassify(url)).toMatchObject({ result: 'rejected', reason: 'replyTooLarge' });
  await closed;
});

test('rejects HTML with status 200', async () => {
  const url = await startServer((_, response) => response.end('<h1>Hotel Wi-Fi</h1>'));

  expect(await postAndClassify(url)).toMatchObject({
    result: 'rejected',
    reason: 'unexpectedReply',
  });
});

test('reports a dropped connection as unreachable', async () => {
  const url = await startServer((request) => request.socket.destroy());

  await expect(postAndClassify(url)).rejects.toMatchObject({ code: 'unreachable' });
});

test('omits cookies', async () => {
  const fakeFetch = jest.fn(async () => new Response('{"ok":true}'));
  await createSiteClient(fakeFetch).post('https://example.test/auth', BODY);

  expect(fakeFetch.mock.calls[0][1].credentials).toBe('omit');
});

test('aborts after 15 seconds by default', async () => {
  jest.useFakeTimers();
  const fakeFetch = jest.fn(() => new Promise(() => {}));
  const request = createSiteClient(fakeFetch).post('https://example.test/auth', BODY);
  const { signal } = fakeFetch.mock.calls[0][1];

  jest.advanceTimersByTime(14_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});
