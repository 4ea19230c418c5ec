// The account fields that each kind of code fills in.
import { parseScannedCode } from '../../../core/codes/parse.js';
import { getPrefilledAccount } from '../../../core/codes/prefill.js';

const SECRET = 'JBSWY3DPEHPK3PXP';

function getPrefill(text) {
  return getPrefilledAccount(parseScannedCode(text));
}

test('a sign-in code fills in only the host', () => {
  expect(getPrefill('qrauth:signin?url=https://example.test:8443/auth&sid=s1')).toEqual({
    title: '',
    host: 'example.test:8443',
    loginUrl: null,
    login: '',
    password: '',
    notes: '',
    otp: null,
  });
});

test('an account code with a URL as its host fills in host and loginUrl', () => {
  expect(
    getPrefill('qrauth:account?host=https://a.test/in&login=jane&password=%20p'),
  ).toMatchObject({
    host: 'a.test',
    loginUrl: 'https://a.test/in',
    login: 'jane',
    password: ' p',
  });
});

test('a registration code fills in title, host and login', () => {
  const prefill = getPrefill('qrauth:register?url=https://a.test/&sid=1&login=jane&title=Shop');
  expect(prefill).toMatchObject({ title: 'Shop', host: 'a.test', login: 'jane' });
});

test.each([
  ['Demo?', { title: 'Demo', host: 'Demo', login: 'Demo' }],
  ['GitHub:jane?', { title: 'GitHub', host: 'GitHub', login: 'jane' }],
  ['jane?issuer=A.test&', { title: 'A.test', host: 'a.test', login: 'jane' }],
])('an OTP code labelled %s fills in every required field', (label, expectedFields) => {
  const prefill = getPrefill(`otpauth://totp/${label}secret=${SECRET}`);
  expect(prefill).toMatchObject({ ...expectedFields, otp: { secret: SECRET } });
});
