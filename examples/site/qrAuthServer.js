// The server half of QR sign-in and registration: an Express router to copy into a site.
import { randomBytes } from 'node:crypto';

import express from 'express';
import QRCode from 'qrcode';

export const MAX_BODY_SIZE = '16kb';
const LIFETIME_MS = { signin: 2 * 60_000, register: 60 * 60_000 };
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_ATTEMPTS_PER_LOGIN = 10;
const ATTEMPT_WINDOW_MS = 5 * 60_000;
// Must exceed the time for which users.verify accepts one OTP.
const USED_OTP_LIFETIME_MS = 5 * 60_000;
const EXPIRED_MESSAGE = 'This code has expired. Scan a new one.';

class Refusal extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

const createToken = () => randomBytes(16).toString('hex');

function formatCode(kind, endpointUrl, sid, login = '') {
  if (typeof login !== 'string' || login.length > 100) throw new Refusal(400, 'Invalid login.');
  const fields =
    kind === 'signin'
      ? { url: endpointUrl, sid }
      : { url: `${endpointUrl}/register`, sid, login, need: 'password,otp' };
  return `qrauth:${kind}?${new URLSearchParams(fields).toString().replaceAll('+', '%20')}`;
}

function readPost(body) {
  const { sid, login, password = '', otp = '', otpSecret = '' } = body ?? {};
  const post = { sid, login, password, otp, otpSecret };
  if (!login || Object.values(post).some((value) => typeof value !== 'string')) {
    throw new Refusal(400, 'The request is incomplete.');
  }
  return post;
}

/**
 * endpointUrl: the public URL at which the router is mounted.
 * users.verify({ login, password, otp }): true if the credentials are correct.
 * users.register({ login, password, otpSecret }): true if the user was created, or already exists
 *   with exactly these secrets. It never changes an existing user.
 * store: expiring keys shared by all of the site's servers; memoryStore.js shows the interface.
 * onSignIn(login, request, response): starts the site's own session for this browser.
 */
export function createQrAuthRouter({ endpointUrl, users, store, onSignIn }) {
  const router = express.Router();
  router.use(express.json({ limit: MAX_BODY_SIZE }));

  // True for exactly one caller per key, including among concurrent requests.
  const claimKey = async (key, lifetimeMs) => (await store.increment(key, lifetimeMs)) === 1;

  async function countAttempt(kind, { sid, login }) {
    if ((await store.get(`code:${sid}`))?.kind !== kind) throw new Refusal(410, EXPIRED_MESSAGE);
    if (
      (await store.increment(`code-attempts:${sid}`, ATTEMPT_WINDOW_MS)) > MAX_ATTEMPTS_PER_CODE ||
      (await store.increment(`login-attempts:${login}`, ATTEMPT_WINDOW_MS)) > MAX_ATTEMPTS_PER_LOGIN
    ) {
      throw new Refusal(429, 'Too many attempts. Try again in a few minutes.');
    }
  }

  async function approveCode(kind, { sid, login }) {
    await store.delete(`login-attempts:${login}`);
    if (!(await claimKey(`used:${sid}`, LIFETIME_MS[kind]))) return false;
    await store.set(`approval:${sid}`, { login }, LIFETIME_MS[kind]);
    return true;
  }

  // From the phone: a sign-in.
  router.post('/', async (request, response) => {
    const post = readPost(request.body);
    if (await store.get(`approval:${post.sid}`)) throw new Refusal(410, EXPIRED_MESSAGE);
    await countAttempt('signin', post);
    if (!(await users.verify(post))) throw new Refusal(401, 'Wrong login, password or code.');
    if (post.otp && !(await claimKey(`otp:${post.login}:${post.otp}`, USED_OTP_LIFETIME_MS))) {
      throw new Refusal(401, 'That one-time code was already used. Wait for the next one.');
    }
    if (!(await approveCode('signin', post))) throw new Refusal(410, EXPIRED_MESSAGE);
    response.json({ ok: true });
  });

  // From the phone: a registration, which it repeats if the first response was lost.
  router.post('/register', async (request, response) => {
    const post = readPost(request.body);
    const approval = await store.get(`approval:${post.sid}`);
    if (approval && approval.login !== post.login) throw new Refusal(410, EXPIRED_MESSAGE);
    if (!post.password && !post.otpSecret) throw new Refusal(400, 'The request is incomplete.');
    await countAttempt('register', post);
    if (!(await users.register(post))) throw new Refusal(409, 'That login is not available.');
    await approveCode('register', post);
    response.json({ ok: true });
  });

  // From the page: a new code. The cookie is not in the QR code, so an onlooker cannot redeem it.
  router.post('/codes', async (request, response) => {
    const kind = request.body?.kind === 'register' ? 'register' : 'signin';
    const [sid, browserToken] = [createToken(), createToken()];
    await store.set(`code:${sid}`, { kind, browserToken }, LIFETIME_MS[kind]);
    const text = formatCode(kind, endpointUrl, sid, request.body?.login);
    response.cookie('qrauth', browserToken, {
      path: `${request.baseUrl}/codes/${sid}`,
      maxAge: LIFETIME_MS[kind],
      httpOnly: true,
      sameSite: 'strict',
      secure: request.secure,
    });
    const svg = await QRCode.toString(text, { type: 'svg', width: 240 });
    response.json({ sid, text, image: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  });

  // From the page: polled until the phone has approved the code.
  router.post('/codes/:sid', async (request, response) => {
    const { sid } = request.params;
    const code = await store.get(`code:${sid}`);
    const cookies = request.get('Cookie')?.split('; ') ?? [];
    if (!code || !cookies.includes(`qrauth=${code.browserToken}`)) {
      return response.json({ status: 'expired' });
    }
    const approval = await store.get(`approval:${sid}`);
    if (!approval) return response.json({ status: 'waiting' });
    if (!(await claimKey(`redeemed:${sid}`, LIFETIME_MS[code.kind]))) {
      return response.json({ status: 'expired' });
    }
    await onSignIn(approval.login, request, response);
    response.json({ status: 'signedIn' });
  });

  // Client errors, including those of express.json, get the response body that the app reads.
  router.use((error, request, response, next) => {
    if (!(error.status >= 400 && error.status < 500)) return next(error);
    const message = error instanceof Refusal ? error.message : 'The request could not be read.';
    response.status(error.status).json({ ok: false, message });
  });

  return router;
}
