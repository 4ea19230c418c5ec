// `npm run check-site` as a process, against loopback sites that each break one rule.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import express from 'express';

import { parseScannedCode } from '../../core/codes/parse.js';
import { checkCodeForm } from '../../dev/checkSite/checks.js';
import { verifyTotp } from '../../dev/site/totp.js';
import { createUsers, TEST_USER } from '../../dev/site/users.js';
import { createMemoryStore } from '../../examples/site/memoryStore.js';
import { createQrAuthRouter } from '../../examples/site/qrAuthServer.js';
import { listenOnFreePort } from '../support/freePorts.js';

const SID = 'a81f'.repeat(8);
const OTP_SETTINGS = { SITE_OTP_KEY: TEST_USER.otpSecret };

let app, server, endpointUrl;

beforeEach(async () => {
  app = express();
  server = await listenOnFreePort(app);
  endpointUrl = `http://127.0.0.1:${server.address().port}/auth`;
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

// Mounts a site that follows every rule but those in `overrides`, and returns its sign-in code.
function mountSite(overrides) {
  const openSids = new Set([SID]);
  const site = {
    isSidOpen: (sid) => openSids.has(sid),
    closeSid: (sid) => openSids.delete(sid),
    isPasswordValid: (password) => password === TEST_USER.password,
    isOtpValid: () => true,
    closesSidOnWrongPassword: false,
    sendSuccess: (response) => response.json({ ok: true }),
    sendRefusal: (response) => response.status(401).json({ ok: false, message: 'Refused' }),
    ...overrides,
  };
  app.post('/auth', express.json(), ({ body: { sid, password, otp } }, response) => {
    if (!site.isOtpValid(otp) || !site.isSidOpen(sid)) return site.sendRefusal(response);
    const isValid = site.isPasswordValid(password);
    if (isValid || site.closesSidOnWrongPassword) site.closeSid(sid);
    return isValid ? site.sendSuccess(response) : site.sendRefusal(response);
  });
  return `qrauth:signin?url=${encodeURIComponent(endpointUrl)}&sid=${SID}`;
}

function createSingleUseOtpCheck() {
  const usedOtps = new Set();
  return (otp) => {
    const isValid = !usedOtps.has(otp) && verifyTotp(TEST_USER.otpSecret, otp, Date.now());
    usedOtps.add(otp);
    return isValid;
  };
}

async function runCheckSite(codeText, settings) {
  const args = ['dev/checkSite/index.js', codeText, '--login', TEST_USER.login];
  const env = { SITE_PASSWORD: TEST_USER.password, ...settings };
  const child = spawn(process.execPath, args, { env });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  const failures = [...stdout.matchAll(/^FAIL +(.+)\n.+\n +Remedy: (.+)$/gm)];
  const remediesByTitle = Object.fromEntries(failures.map(([, title, remedy]) => [title, remedy]));
  return { exitCode, stdout, stderr, remediesByTitle };
}

test.each([
  ['a password', {}],
  ['a password and an OTP key', OTP_SETTINGS],
])('the example site passes all seven checks with %s', async (_, settings) => {
  const users = createUsers(Date.now);
  app.use('/auth', createQrAuthRouter({ endpointUrl, users, store: createMemoryStore() }));
  const code = await (await fetch(`${endpointUrl}/codes`, { method: 'POST' })).json();

  const { exitCode, stdout } = await runCheckSite(code.text, settings);

  expect(stdout.match(/^PASS/gm)).toHaveLength(7);
  expect(exitCode).toBe(0);
});

function acceptEachSidOnce() {
  const usedSids = new Set();
  return { isSidOpen: (sid) => !usedSids.has(sid), closeSid: (sid) => usedSids.add(sid) };
}

const SHAPE_TITLE = 'Every answer has the documented shape';

test.each([
  ['accepts an unknown sid', acceptEachSidOnce(), 'An unknown sid is refused', 'Store each sid'],
  [
    'accepts any password',
    { isPasswordValid: () => true },
    'A wrong password is refused',
    'Verify the password',
  ],
  [
    'closes the sid on a wrong password',
    { closesSidOnWrongPassword: true },
    'The right password is accepted',
    'must not use up the sid',
  ],
  ['never closes the sid', { closeSid() {} }, 'A replay is refused', 'Mark the sid as used'],
  [
    'refuses with a redirect',
    { sendRefusal: (response) => response.redirect('/login') },
    'No answer is a redirect',
    'follows no redirect',
  ],
  [
    'refuses with status 200',
    { sendRefusal: (response) => response.json({ ok: false, message: 'Refused' }) },
    SHAPE_TITLE,
    '4xx status',
  ],
  [
    'refuses in plain text',
    { sendRefusal: (response) => response.sendStatus(401) },
    SHAPE_TITLE,
    'Answer in JSON',
  ],
  [
    'sends a confirm value that the app ignores',
    { sendSuccess: (response) => response.json({ ok: true, confirm: '48-21' }) },
    SHAPE_TITLE,
    '1 to 12 letters or digits',
  ],
])('a site that %s fails that check alone', async (_, overrides, title, remedy) => {
  const { exitCode, remediesByTitle } = await runCheckSite(mountSite(overrides));

  expect(remediesByTitle).toEqual({ [title]: expect.stringContaining(remedy) });
  expect(exitCode).toBe(1);
});

test('a site that uses up an OTP on a refused post passes', async () => {
  const codeText = mountSite({ isOtpValid: createSingleUseOtpCheck() });
  expect((await runCheckSite(codeText, OTP_SETTINGS)).exitCode).toBe(0);
});

test('single-use OTPs do not hide a reusable sid', async () => {
  const isOtpValid = createSingleUseOtpCheck();
  function sendSuccess(response) {
    if (isOtpValid(response.req.body.otp)) response.json({ ok: true });
    else response.status(401).json({ ok: false, message: 'Used' });
  }

  const result = await runCheckSite(mountSite({ closeSid() {}, sendSuccess }), OTP_SETTINGS);

  expect(Object.keys(result.remediesByTitle)).toEqual(['A replay is refused']);
});

test('a redirect is not followed', async () => {
  const handleTarget = jest.fn((request, response) => response.json({ ok: true }));
  app.post('/moved', handleTarget);

  const result = await runCheckSite(
    mountSite({ sendSuccess: (response) => response.redirect(307, '/moved') }),
  );

  expect(result.exitCode).toBe(1);
  expect(handleTarget).not.toHaveBeenCalled();
});

test.each([
  ['a server error', (response) => response.sendStatus(500), 'Look for an exception'],
  ['a dropped connection', (response) => response.destroy(), 'Check that the site runs'],
])('%s does not count as a refusal', async (_, sendRefusal, remedy) => {
  const { remediesByTitle } = await runCheckSite(mountSite({ sendRefusal }));
  expect(remediesByTitle['An unknown sid is refused']).toContain(remedy);
});

test('a message that echoes the password is not printed', async () => {
  const sendRefusal = (response) =>
    response.json({ ok: false, message: response.req.body.password });
  const { stdout } = await runCheckSite(mountSite({ sendRefusal }));
  expect(stdout).toContain('An unknown sid got status 200.');
  expect(stdout).not.toContain(TEST_USER.password);
});

test.each([
  ['no sid', (codeText) => codeText.split('&')[0]],
  ['a repeated parameter', (codeText) => `${codeText}&sid=second`],
  ['another kind', (codeText) => codeText.replace('signin', 'register')],
])('a code with %s fails before anything is sent', async (_, damageCode) => {
  const isSidOpen = jest.fn();

  const { exitCode, remediesByTitle } = await runCheckSite(damageCode(mountSite({ isSidOpen })));

  expect(Object.keys(remediesByTitle)).toEqual(['The code is well formed']);
  expect(exitCode).toBe(1);
  expect(isSidOpen).not.toHaveBeenCalled();
});

test.each([
  [{ SITE_PASSWORD: '' }, 'SITE_PASSWORD is not set'],
  [{ SITE_OTP_KEY: '1!' }, 'SITE_OTP_KEY is invalid'],
])('the setting %j is named', async (settings, message) => {
  expect(await runCheckSite(mountSite(), settings)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
});

describe('checkCodeForm', () => {
  const checkText = (url, sid) =>
    checkCodeForm(parseScannedCode(`qrauth:signin?url=${url}&sid=${sid}`));

  test('HTTP outside loopback fails', () => {
    expect(checkText('http://example.test/auth', SID).status).toBe('FAIL');
  });

  test('a short sid is a warning', () => {
    expect(checkText('https://example.test/auth', 's1').status).toBe('WARN');
  });
});
