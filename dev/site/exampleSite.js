// example.test: the router from examples/site/ with users, a typed form and simulated failures.
import { randomUUID } from 'node:crypto';

import express from 'express';

import { REQUEST_TIMEOUT_MS, SECOND_MS } from '../../constants/timings.js';
import { createMemoryStore } from '../../examples/site/memoryStore.js';
import { createCodes } from '../../examples/site/qrAuthCodes.js';
import { sendRefusal } from '../../examples/site/qrAuthFormats.js';
import { createQrAuthRouter, MAX_BODY_SIZE } from '../../examples/site/qrAuthServer.js';
import { createUsers } from './users.js';

export const PHONE_PATHS = ['/auth', '/auth/register'];
const SLOW_RESPONSE_MS = REQUEST_TIMEOUT_MS + 5 * SECOND_MS;

// These sids are always valid, so that a code can be typed by hand.
const FIXED_CODE_KINDS = new Map([
  ['s1', 'signin'],
  ['r1', 'register'],
]);

// Middleware for each position of the site switch.
const SITE_BEHAVIOURS = {
  up: (request, response, next) => next(),
  down: (request) => request.socket.destroy(),
  slow(request, response, next) {
    const timerId = setTimeout(next, SLOW_RESPONSE_MS);
    response.on('close', () => clearTimeout(timerId));
  },
  401: (request, response) => response.status(401).json({ ok: false, message: 'Expired' }),
  500: (request, response) => response.sendStatus(500),
};

function getSessionId(request) {
  return request.get('Cookie')?.match(/(?:^|; )demo-session=([\w-]+)/)?.[1];
}

export function createExampleSite({ siteUrl, getSwitches, getTime }) {
  const users = createUsers(getTime);
  const store = createMemoryStore(getTime);
  const loginsBySessionId = new Map();
  const receivedPosts = [];

  function startSession(login, request, response) {
    const sessionId = randomUUID();
    loginsBySessionId.set(sessionId, login);
    response.cookie('demo-session', sessionId, { httpOnly: true, sameSite: 'strict' });
  }

  async function renewFixedCode(sid) {
    const keyPrefixes = ['used', 'approval', 'code-attempts'];
    await Promise.all(keyPrefixes.map((prefix) => store.delete(`${prefix}:${sid}`)));
    const code = { kind: FIXED_CODE_KINDS.get(sid), sid, browserToken: randomUUID() };
    await store.set(`code:${sid}`, code, 2 * SLOW_RESPONSE_MS);
  }

  const router = express.Router();
  router.use(express.json({ limit: MAX_BODY_SIZE }));

  router.post(PHONE_PATHS, async (request, response, next) => {
    const { site } = getSwitches();
    if (site !== 'down') receivedPosts.push({ path: request.path, body: request.body });
    if (FIXED_CODE_KINDS.has(request.body?.sid)) await renewFixedCode(request.body.sid);
    response.set('Date', new Date(getTime()).toUTCString());
    SITE_BEHAVIOURS[site](request, response, next);
  });

  router.use(
    '/auth',
    createQrAuthRouter({
      endpointUrl: `${siteUrl}/auth`,
      users,
      store,
      onSignIn: startSession,
      needsConfirmation: () => getSwitches().confirmNumber,
    }),
  );

  router.get('/session', (request, response) => {
    response.json({ login: loginsBySessionId.get(getSessionId(request)) ?? null });
  });

  router.post('/sign-in', async (request, response) => {
    const { login, password = '', otp = '' } = request.body;
    const post = { login, password, otp: otp.replace(/\s/g, '') };
    const ok = users.verify(post) && (!post.otp || (await createCodes(store).claimOtp(post)));
    if (ok) startSession(login, request, response);
    response.json({ ok });
  });

  router.post('/sign-out', (request, response) => {
    loginsBySessionId.delete(getSessionId(request));
    response.json({});
  });

  router.use(sendRefusal);

  return { router, users, receivedPosts };
}
