// The server half of QR sign-in and registration: an Express router to copy into a site.
import express from 'express';
import QRCode from 'qrcode';

import { createCodes, LIFETIME_MS } from './qrAuthCodes.js';
import { formatCode, readPost, Refusal, sendRefusal } from './qrAuthFormats.js';

export const MAX_BODY_SIZE = '16kb';
const EXPIRED_MESSAGE = 'This code has expired. Scan a new one.';

/**
 * endpointUrl: the public URL at which the router is mounted.
 * users.verify({ login, password, otp }): true if the credentials are correct.
 * users.register({ login, password, otpSecret }), optional: true if the user was created, or
 *   already exists with exactly these secrets. It never changes an existing user.
 * store: expiring keys shared by all of the site's servers; memoryStore.js shows the interface.
 * onSignIn(login, request, response): starts the site's own session for this browser.
 * needsConfirmation(login): true if the browser must also type a number that the phone shows.
 * need: the secrets that a registration asks for: 'password', 'otp' or 'password,otp'.
 */
export function createQrAuthRouter(options) {
  const { endpointUrl, users, store, onSignIn, needsConfirmation, need = 'password,otp' } = options;
  const codes = createCodes(store);
  const router = express.Router();
  router.use(express.json({ limit: MAX_BODY_SIZE }));

  async function startAttempt(kind, post) {
    const code = await codes.getCode(post.sid);
    if (code?.kind !== kind) throw new Refusal(410, EXPIRED_MESSAGE);
    if (await codes.countAttempt(post)) return code;
    throw new Refusal(429, 'Too many attempts. Try again in a few minutes.');
  }

  async function approveLogin(code, login) {
    return codes.approveCode(code, login, await needsConfirmation?.(login));
  }

  async function registerUser(post) {
    if (!(await users.register(post))) throw new Refusal(409, 'That login is not available.');
    await codes.resetAttempts(post);
  }

  // From the phone: a sign-in.
  router.post('/', async (request, response) => {
    const post = readPost(request.body);
    if (await codes.getApproval(post.sid)) throw new Refusal(410, EXPIRED_MESSAGE);
    const code = await startAttempt('signin', post);
    if (!(await users.verify(post))) throw new Refusal(401, 'Wrong login, password or code.');
    if (post.otp && !(await codes.claimOtp(post))) {
      throw new Refusal(401, 'That one-time code was already used. Wait for the next one.');
    }
    if (!(await codes.claimCode(code))) throw new Refusal(410, EXPIRED_MESSAGE);
    await codes.resetAttempts(post);
    response.json({ ok: true, confirm: (await approveLogin(code, post.login)).confirm });
  });

  // From the phone: a registration, which it repeats if the first response was lost.
  router.post('/register', async (request, response) => {
    const post = readPost(request.body);
    if (!post.password && !post.otpSecret) throw new Refusal(400, 'The request has no secret.');
    const code = await startAttempt('register', post);
    const approval = await codes.getApproval(post.sid);
    if (approval?.login === post.login) {
      await registerUser(post);
      return response.json({ ok: true, confirm: approval.confirm });
    }
    // Claimed first, so that concurrent posts cannot create several users with one code.
    if (!(await codes.claimCode(code))) throw new Refusal(410, EXPIRED_MESSAGE);
    try {
      await registerUser(post);
      response.json({ ok: true, confirm: (await approveLogin(code, post.login)).confirm });
    } catch (error) {
      await codes.releaseCode(code);
      throw error;
    }
  });

  // From the page: a new code. The cookie is not in the QR code, so an onlooker cannot redeem it.
  router.post('/codes', async (request, response) => {
    const kind = request.body?.kind === 'register' ? 'register' : 'signin';
    if (kind === 'register' && !users.register) throw new Refusal(404, 'Registration is closed.');
    const code = await codes.createCode(kind);
    const text = formatCode(code, endpointUrl, { login: request.body?.login, need });
    response.cookie('qrauth', code.browserToken, {
      path: `${request.baseUrl}/codes/${code.sid}`,
      // The lifetime of the code, then that of its approval.
      maxAge: 2 * LIFETIME_MS[kind],
      httpOnly: true,
      sameSite: 'strict',
      secure: request.secure,
    });
    const svg = await QRCode.toString(text, { type: 'svg', width: 240 });
    response.json({ sid: code.sid, text, image: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  });

  // From the page: polled until the phone has approved the code.
  router.post('/codes/:sid', async (request, response) => {
    const browserToken = request.get('Cookie')?.match(/(?:^|; )qrauth=(\w+)/)?.[1];
    const result = await codes.redeemCode(request.params.sid, browserToken, request.body?.confirm);
    if (result.status === 'signedIn') await onSignIn(result.login, request, response);
    response.json({ status: result.status });
  });

  return router.use(sendRefusal);
}
