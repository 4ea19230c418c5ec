// The rules of the example server module, against a real HTTP server on loopback.
import { once } from 'node:events';

import express from 'express';

import { MINUTE_MS } from '../../constants/timings.js';
import { parseScannedCode } from '../../core/codes/parse.js';
import { generateTotp } from '../../dev/site/totp.js';
import { createUsers, TEST_USER } from '../../dev/site/users.js';
import { createMemoryStore } from '../../examples/site/memoryStore.js';
import { createQrAuthRouter } from '../../examples/site/qrAuthServer.js';

const ENDPOINT_URL = 'https://example.test/auth';
const CREDENTIALS = { login: TEST_USER.login, password: TEST_USER.password };
const NEW_USER = { login: 'sam', password: 'first password' };

let server, users, timeMs, signedInLogins;

beforeEach(async () => {
  timeMs = Date.UTC(2030, 0, 1);
  signedInLogins = [];
  users = createUsers(() => timeMs);
  const router = createQrAuthRouter({
    endpointUrl: ENDPOINT_URL,
    users,
    store: createMemoryStore(() => timeMs),
    onSignIn: (login) => signedInLogins.push(login),
  });
  server = express().use('/auth', router).listen(0, '127.0.0.1');
  await once(server, 'listening');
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

const signIn = ({ sid }, changes) => post('', { sid, ...CREDENTIALS, ...changes });
const register = ({ sid }, changes) => post('/register', { sid, ...NEW_USER, ...changes });

async function pollCode({ sid, cookie }) {
  return (await post(`/codes/${sid}`, {}, { Cookie: cookie })).body.status;
}

describe('codes', () => {
  test('the app reads a sign-in code', async () => {
    const { sid, text } = await createCode();
    expect(parseScannedCode(text)).toMatchObject({ kind: 'signin', url: ENDPOINT_URL, sid });
  });

  test('the app reads a registration code whose login needs escaping', async () => {
    const login = 'sam+1 & co@example.test';
    const { sid, text } = await createCode({ kind: 'register', login });
    expect(parseScannedCode(text)).toMatchObject({
      kind: 'register',
      url: `${ENDPOINT_URL}/register`,
      sid,
      fields: { login },
    });
  });

  test('each code has its own 128-bit sid', async () => {
    const [first, second] = [await createCode(), await createCode()];
    expect(first.sid).toMatch(/^[0-9a-f]{32}$/);
    expect(second.sid).not.toBe(first.sid);
  });

  test('the cookie is hidden from scripts and from other sites', async () => {
    expect((await createCode()).setCookie).toMatch(/HttpOnly; SameSite=Strict/);
  });

  test('a registration code cannot be used to sign in', async () => {
    expect((await signIn(await createCode({ kind: 'register' }))).status).toBe(410);
  });
});

describe('sign-in', () => {
  test('correct credentials sign in the browser that was shown the code', async () => {
    const code = await createCode();
    expect(await pollCode(code)).toBe('waiting');
    expect(await signIn(code)).toMatchObject({ status: 200, body: { ok: true } });
    expect(await pollCode(code)).toBe('signedIn');
    expect(signedInLogins).toEqual([TEST_USER.login]);
  });

  test('another browser cannot redeem the sid', async () => {
    const [code, otherCode] = [await createCode(), await createCode()];
    await signIn(code);
    expect(await pollCode({ sid: code.sid, cookie: '' })).toBe('expired');
    expect(await pollCode({ sid: code.sid, cookie: otherCode.cookie })).toBe('expired');
    expect(await pollCode(code)).toBe('signedIn');
  });

  test('a code is redeemed once', async () => {
    const code = await createCode();
    await signIn(code);
    await Promise.all([pollCode(code), pollCode(code)]);
    expect(signedInLogins).toHaveLength(1);
  });

  test('an unknown sid is refused with a message', async () => {
    expect(await signIn({ sid: 'unknown' })).toMatchObject({
      status: 410,
      body: { ok: false, message: expect.stringContaining('expired') },
    });
  });

  test('success uses up the sid, also for a concurrent post', async () => {
    const code = await createCode();
    const responses = await Promise.all([signIn(code), signIn(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  test('a wrong password does not use up the sid', async () => {
    const code = await createCode();
    expect((await signIn(code, { password: 'wrong' })).status).toBe(401);
    expect((await signIn(code)).status).toBe(200);
  });

  test.each([
    [2 * MINUTE_MS - 1, 200],
    [2 * MINUTE_MS, 410],
  ])('a code that is %i ms old gets status %i', async (ageMs, expectedStatus) => {
    const code = await createCode();
    timeMs += ageMs;
    expect((await signIn(code)).status).toBe(expectedStatus);
  });

  test('an OTP is accepted once', async () => {
    const otp = generateTotp(TEST_USER.otpSecret, timeMs);
    expect((await signIn(await createCode(), { otp })).status).toBe(200);
    expect((await signIn(await createCode(), { otp })).status).toBe(401);
  });

  test('a code allows five attempts', async () => {
    const code = await createCode();
    for (let count = 0; count < 5; count += 1) await signIn(code, { password: 'wrong' });
    expect((await signIn(code)).status).toBe(429);
  });

  test('a login allows ten failed attempts in five minutes, across codes', async () => {
    for (let count = 0; count < 10; count += 1) {
      await signIn(await createCode(), { password: 'wrong' });
    }
    expect((await signIn(await createCode())).status).toBe(429);
    timeMs += 5 * MINUTE_MS;
    expect((await signIn(await createCode())).status).toBe(200);
  });

  test('an oversized body is refused', async () => {
    const response = await signIn(await createCode(), { password: 'x'.repeat(20_000) });
    expect(response).toMatchObject({ status: 413, body: { ok: false } });
  });

  test.each([{ login: '' }, { password: ['x'] }, { otp: 123456 }, { sid: null }])(
    'a body with %j is refused',
    async (changes) => {
      expect((await signIn(await createCode(), changes)).status).toBe(400);
    },
  );
});

describe('registration', () => {
  let code;

  beforeEach(async () => {
    code = await createCode({ kind: 'register' });
  });

  test('creates the user and signs the browser in', async () => {
    expect((await register(code)).body).toEqual({ ok: true });
    await pollCode(code);
    expect(signedInLogins).toEqual([NEW_USER.login]);
    expect(users.verify(NEW_USER)).toBe(true);
  });

  test.each([
    [60 * MINUTE_MS - 1, 200],
    [60 * MINUTE_MS, 410],
  ])('a code that is %i ms old gets status %i', async (ageMs, expectedStatus) => {
    timeMs += ageMs;
    expect((await register(code)).status).toBe(expectedStatus);
  });

  test('a repeat succeeds without a second sign-in', async () => {
    await register(code);
    await pollCode(code);
    expect((await register(code)).status).toBe(200);
    expect(await pollCode(code)).toBe('expired');
  });

  test('a repeat with another password changes nothing', async () => {
    await register(code);
    expect((await register(code, { password: 'second password' })).status).toBe(409);
    expect(users.verify(NEW_USER)).toBe(true);
  });

  test('a used code cannot register a second login', async () => {
    await register(code);
    expect((await register(code, { login: 'alex' })).status).toBe(410);
  });

  test('a user without any secret is refused', async () => {
    expect((await register(code, { password: '' })).status).toBe(400);
  });
});
