// Classifying and reading scanned codes.
import { parseScannedCode } from '../../../core/codes/parse.js';
import inputErrors from '../../../locales/en/inputErrors.js';

const SIGN_IN_CODE = 'qrauth:signin?url=https://example.test/auth&sid=s1';
const REGISTRATION_CODE = 'qrauth:register?url=https://example.test/join&sid=r1';

describe('sign-in code', () => {
  test.each([
    SIGN_IN_CODE,
    ` ${SIGN_IN_CODE}\r\n`,
    `${SIGN_IN_CODE}&version=2&`,
    'qrauth:signin?sid=s1&url=https%3A%2F%2Fexample.test%2Fauth',
    'QRAUTH://SIGNIN/?URL=https://example.test/auth&amp;SID=s1',
  ])('reads %j', (text) => {
    expect(parseScannedCode(text)).toEqual({
      kind: 'signin',
      url: 'https://example.test/auth',
      sid: 's1',
      fields: {},
    });
  });

  test.each([
    ['unencoded', (url) => url],
    ['encoded', encodeURIComponent],
  ])('keeps the query of an %s URL', (_, encodeUrl) => {
    const url = 'https://example.test/a%2Fb?next=%2Fhome%26x&q=a+b&flag';
    expect(parseScannedCode(`qrauth:signin?url=${encodeUrl(url)}&sid=s1`).url).toBe(url);
  });

  test('keeps an unencoded Base64 sid', () => {
    expect(parseScannedCode(`${SIGN_IN_CODE}+a/b==`).sid).toBe('s1+a/b==');
  });

  test('accepts 2,048 characters', () => {
    expect(parseScannedCode(SIGN_IN_CODE.padEnd(2048, 'a')).kind).toBe('signin');
  });
});

describe('account code', () => {
  test('reads every field', () => {
    const text =
      'qrauth:account?host=example.test&login=jane+a@b.test&password=a+b#c=?&title=My+Site';
    expect(parseScannedCode(text)).toMatchObject({
      kind: 'account',
      fields: {
        host: 'example.test',
        login: 'jane+a@b.test',
        password: 'a+b#c=?',
        title: 'My Site',
      },
    });
  });

  test('leaves absent fields empty', () => {
    const { fields } = parseScannedCode('qrauth:account?host=example.test');
    expect(fields).toEqual({ host: 'example.test', login: '', password: '', title: '' });
  });
});

describe('registration code', () => {
  test('defaults to a password, with the host as its title', () => {
    expect(parseScannedCode(REGISTRATION_CODE)).toEqual({
      kind: 'register',
      url: 'https://example.test/join',
      sid: 'r1',
      fields: { login: '', title: 'example.test', need: ['password'] },
    });
  });

  test.each([
    ['login=jane', { login: 'jane' }],
    ['title=My%20Site', { title: 'My Site' }],
    ['name=Shop', { title: 'Shop' }],
    ['need=otp', { need: ['otp'] }],
    ['need=password,otp', { need: ['password', 'otp'] }],
    ['need=OTP%2C+password,otp', { need: ['password', 'otp'] }],
  ])('reads %s', (parameter, expectedFields) => {
    expect(parseScannedCode(`${REGISTRATION_CODE}&${parameter}`).fields).toMatchObject(
      expectedFields,
    );
  });
});

test('reads an OTP code', () => {
  expect(parseScannedCode('otpauth://totp/Demo:jane?secret=JBSWY3DPEHPK3PXP')).toEqual({
    kind: 'otp',
    url: '',
    sid: null,
    fields: {
      type: 'totp',
      secret: 'JBSWY3DPEHPK3PXP',
      algorithm: 'SHA1',
      digits: 6,
      period: 30,
      counter: 0,
      issuer: 'Demo',
      account: 'jane',
    },
  });
});

test.each([
  ['empty text', '', 'unknownCode'],
  ['a web address', 'https://example.test/', 'unknownCode'],
  ['a bare key', 'JBSWY3DPEHPK3PXP', 'unknownCode'],
  ['another action', 'qrauth:signout?sid=s1', 'unknownCode'],
  ['2,049 characters', SIGN_IN_CODE.padEnd(2049, 'a'), 'codeTooLong'],
  ['an empty sid', 'qrauth:signin?url=https://example.test/&sid=', 'incompleteCode'],
  ['no url', 'qrauth:register?sid=s1', 'incompleteCode'],
  ['no account fields', 'qrauth:account', 'incompleteCode'],
  ['a second url', `${SIGN_IN_CODE}&url=https://other.test/`, 'ambiguousCode'],
  ['user information', 'qrauth:signin?url=https://a.test@b.test/&sid=s1', 'invalidCodeUrl'],
  ['an encoded newline', 'qrauth:signin?url=https%3A%2F%2Fa%0A.test&sid=s1', 'invalidCodeUrl'],
  ['a malformed escape', 'qrauth:account?password=100%', 'malformedCode'],
  ['a Latin-1 escape', 'qrauth:account?password=caf%E9', 'malformedCode'],
  ['an unescaped ampersand', 'qrauth:account?password=salt&pepper', 'malformedCode'],
  ['an unsupported need', `${REGISTRATION_CODE}&need=passkey`, 'unsupportedNeed'],
  ['an invalid OTP key', 'otpauth://totp/Demo?secret=0189', 'invalidOtpSecret'],
])('%s is unknown, with a translatable reason', (_, text, reason) => {
  expect(parseScannedCode(text)).toEqual({
    kind: 'unknown',
    url: '',
    sid: null,
    fields: {},
    reason,
  });
  expect(inputErrors).toHaveProperty(reason);
});

test('a steam:// key is an OTP code', () => {
  expect(parseScannedCode('steam://JBSWY3DPEHPK3PXP')).toMatchObject({
    kind: 'otp',
    fields: { type: 'steam', digits: 5 },
  });
});
