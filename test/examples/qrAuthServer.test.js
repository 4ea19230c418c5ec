// The rules of the example server module, against a real HTTP server on loopback.
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '../../constants/timings.js';
import { parseScannedCode } from '../../core/codes/parse.js';
import { generateTotp } from '../../dev/site/totp.js';
import { TEST_USER } from '../../dev/site/users.js';
import { ENDPOINT_URL, NEW_USER, setUpSite } from './setUpSite.js';

const { site, post, createCode, signIn, register, pollCode } = setUpSite();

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
    expect(site.signedInLogins).toEqual([TEST_USER.login]);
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
    expect(site.signedInLogins).toHaveLength(1);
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
    site.timeMs += ageMs;
    expect((await signIn(code)).status).toBe(expectedStatus);
  });

  test('an OTP is accepted once', async () => {
    const otp = generateTotp(TEST_USER.otpSecret, site.timeMs);
    expect((await signIn(await createCode(), { otp })).status).toBe(200);
    expect((await signIn(await createCode(), { otp })).status).toBe(401);
  });

  test('another spelling of a login cannot reuse its OTP', async () => {
    site.users.verify = () => true;
    await signIn(await createCode(), { login: 'jane', otp: '492039' });
    expect((await signIn(await createCode(), { login: ' Jane', otp: '492039' })).status).toBe(401);
  });

  test('a code approved in its last moment still signs the browser in', async () => {
    const code = await createCode();
    site.timeMs += 2 * MINUTE_MS - 1;
    await signIn(code);
    site.timeMs += SECOND_MS;
    expect(await pollCode(code)).toBe('signedIn');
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
    site.timeMs += 5 * MINUTE_MS;
    expect((await signIn(await createCode())).status).toBe(200);
  });

  test('an oversized body is refused', async () => {
    const response = await signIn(await createCode(), { password: 'x'.repeat(20_000) });
    expect(response).toMatchObject({ status: 413, body: { ok: false } });
  });

  test.each([
    { login: '' },
    { password: ['x'] },
    { otp: 123456 },
    { otp: '123 456' },
    { sid: null },
  ])('a body with %j is refused', async (changes) => {
    expect((await signIn(await createCode(), changes)).status).toBe(400);
  });
});

describe('registration', () => {
  let code;

  beforeEach(async () => {
    code = await createCode({ kind: 'register' });
  });

  test('creates the user and signs the browser in', async () => {
    expect((await register(code)).body).toEqual({ ok: true });
    await pollCode(code);
    expect(site.signedInLogins).toEqual([NEW_USER.login]);
    expect(site.users.verify(NEW_USER)).toBe(true);
  });

  test.each([
    [60 * MINUTE_MS - 1, 200],
    [60 * MINUTE_MS, 410],
  ])('a code that is %i ms old gets status %i', async (ageMs, expectedStatus) => {
    site.timeMs += ageMs;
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
    expect(site.users.verify(NEW_USER)).toBe(true);
  });

  test('a used code cannot register a second login', async () => {
    await register(code);
    expect((await register(code, { login: 'alex' })).status).toBe(410);
  });

  test('concurrent posts create one user with one code', async () => {
    site.users.register = jest.fn(() => sleep(50, true));
    await Promise.all([register(code), register(code, { login: 'alex' })]);
    expect(site.users.register).toHaveBeenCalledTimes(1);
  });

  test('a login that is taken does not use up the code', async () => {
    expect((await register(code, { login: TEST_USER.login })).status).toBe(409);
    expect((await register(code)).status).toBe(200);
  });

  test('repeats do not count against the attempt limit', async () => {
    for (let count = 0; count < 5; count += 1) await register(code);
    expect((await register(code)).status).toBe(200);
  });

  test('an otpSecret that is not Base32 is refused', async () => {
    expect((await register(code, { otpSecret: 'not a key' })).status).toBe(400);
  });

  test('a site without users.register issues no registration code', async () => {
    delete site.users.register;
    expect((await post('/codes', { kind: 'register' })).status).toBe(404);
  });

  test('a user without any secret is refused', async () => {
    expect((await register(code, { password: '' })).status).toBe(400);
  });
});
