// Runs the example server module on loopback for each test, and plays its page and the phone.
import express from 'express';

import { createUsers, TEST_USER } from '../../dev/site/users.js';
import { createMemoryStore } from '../../examples/site/memoryStore.js';
import { createQrAuthRouter } from '../../examples/site/qrAuthServer.js';
import { listenOnFreePort } from '../support/freePorts.js';

export const ENDPOINT_URL = 'https://example.test/auth';
export const NEW_USER = { login: 'sam', password: 'first password' };
const CREDENTIALS = { login: TEST_USER.login, password: TEST_USER.password };

// The returned `site` holds the current test's `timeMs`, `users` and `signedInLogins`.
export function setUpSite(routerOptions) {
  const site = {};
  let server;

  beforeEach(async () => {
    const getTime = () => site.timeMs;
    site.timeMs = Date.UTC(2030, 0, 1);
    site.signedInLogins = [];
    site.users = createUsers(getTime);
    const router = createQrAuthRouter({
      endpointUrl: ENDPOINT_URL,
      users: site.users,
      store: createMemoryStore(getTime),
      onSignIn: (login) => site.signedInLogins.push(login),
      ...routerOptions,
    });
    server = await listenOnFreePort(express().use('/auth', router));
  });

  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });

  async function post(path, body, headers) {
    const response = await fetch(`http://127.0.0.1:${server.address().port}/auth${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json(), headers: response.headers };
  }

  async function createCode(fields = {}) {
    const { body, headers } = await post('/codes', fields);
    const setCookie = headers.get('Set-Cookie');
    return { ...body, setCookie, cookie: setCookie.split(';')[0] };
  }

  async function pollCode({ sid, cookie }, confirm) {
    return (await post(`/codes/${sid}`, { confirm }, { Cookie: cookie })).body.status;
  }

  const signIn = ({ sid }, changes) => post('', { sid, ...CREDENTIALS, ...changes });
  const register = ({ sid }, changes) => post('/register', { sid, ...NEW_USER, ...changes });

  return { site, post, createCode, pollCode, signIn, register };
}
