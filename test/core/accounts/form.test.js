// Validation of the account form.
import { getFormValues, validateAccountForm } from '../../../core/accounts/form.js';
import { parseScannedCode } from '../../../core/codes/parse.js';
import { getPrefilledAccount } from '../../../core/codes/prefill.js';
import { matchesTarget } from '../../../core/hosts/savedHost.js';
import { parseTargetUrl } from '../../../core/hosts/targetUrl.js';
import { createOtpConfig } from '../../../core/otp/config.js';
import inputErrors from '../../../locales/en/inputErrors.js';

const SECRET = 'JBSWY3DPEHPK3PXP';
const ACCOUNT = {
  title: 'Example',
  host: 'example.test',
  loginUrl: null,
  login: 'jane',
  password: 'secret',
  notes: '',
  otp: null,
};

function createOtp(fields) {
  return createOtpConfig({ secret: SECRET, ...fields });
}

function submitNewAccount(changedValues) {
  return validateAccountForm({ ...getFormValues(ACCOUNT), ...changedValues });
}

function submitEdit(account, changedValues) {
  return validateAccountForm({ ...getFormValues(account), ...changedValues }, account);
}

describe('a new account', () => {
  test('reports every invalid value at once', () => {
    const { errors } = validateAccountForm(getFormValues());
    expect(Object.keys(errors)).toEqual(['host', 'login', 'password']);
  });

  test.each([
    ['host', 'hostRequired', { host: ' ' }],
    ['host', 'invalidHost', { host: 'androidapp://com.example' }],
    ['login', 'loginRequired', { login: ' ' }],
    ['password', 'passwordRequired', { password: '' }],
    ['title', 'valueTooLong', { title: 'a'.repeat(4097) }],
    ['notes', 'notesTooLong', { notes: 'a'.repeat(50_001) }],
    ['otherHosts', 'invalidOtherHost', { otherHosts: 'a.test, b.test' }],
    ['otpSecret', 'invalidOtpSecret', { otpSecret: `${SECRET}1` }],
    ['otpSecret', 'otpSecretTooShort', { otpSecret: 'JBSW Y3DP EHPK 3PX' }],
    ['otpSecret', 'otpSecretTooShort', { otpSecret: 'otpauth://totp/A?secret=JBSWY3DP' }],
    ['otpSecret', 'invalidOtpDigits', { otpSecret: `otpauth://totp/A?secret=${SECRET}&digits=4` }],
    ['otpPeriod', 'invalidOtpPeriod', { otpSecret: SECRET, otpPeriod: '0' }],
    ['otpCounter', 'invalidOtpCounter', { otpSecret: SECRET, otpType: 'hotp', otpCounter: 'x' }],
  ])('reports %s as %s', (name, code, changedValues) => {
    expect(submitNewAccount(changedValues)).toEqual({
      errors: { [name]: { code, params: expect.any(Object) } },
    });
    expect(inputErrors).toHaveProperty(code);
  });

  test('names the exceeded limit', () => {
    const { errors } = submitNewAccount({ password: 'a'.repeat(4097) });
    expect(errors.password.params).toEqual({ limit: 4096 });
  });

  test('trims the login but not the password', () => {
    const { fields } = submitNewAccount({ login: ' jane ', password: ' p ' });
    expect(fields).toMatchObject({ login: 'jane', password: ' p ' });
  });

  test('uses the host as a missing title', () => {
    expect(submitNewAccount({ title: ' ' }).fields.title).toBe('example.test');
  });

  test('splits a URL into host and loginUrl', () => {
    const { fields } = submitNewAccount({ host: 'https://a.test/in' });
    expect(fields).toMatchObject({ host: 'a.test', loginUrl: 'https://a.test/in' });
  });

  test('normalizes other hosts and removes repeats', () => {
    const { fields } = submitNewAccount({
      otherHosts: 'A.test\r\n\nhttps://a.test/in\nhttp://nas',
    });
    expect(fields.otherHosts).toEqual(['a.test', 'http://nas']);
  });

  test('takes the OTP settings from a pasted URI', () => {
    const { fields } = submitNewAccount({
      otpSecret: `otpauth://hotp/A?secret=${SECRET}&counter=3`,
    });
    expect(fields.otp).toEqual(createOtp({ type: 'hotp', counter: 3 }));
  });

  test('saves a scanned OTP code with no typing', () => {
    const prefill = getPrefilledAccount(parseScannedCode(`otpauth://totp/Demo?secret=${SECRET}`));
    expect(validateAccountForm(getFormValues(prefill))).toEqual({ fields: prefill });
  });

  test.each(['https://a.test/', 'http://nas/', 'http://nas./', 'http://nas:81/', 'http://[::1]/'])(
    'added for %s matches that target',
    (url) => {
      const prefill = getPrefilledAccount(parseScannedCode(`qrauth:signin?url=${url}&sid=1`));
      const { fields } = submitNewAccount({ host: getFormValues(prefill).host });
      expect(matchesTarget(fields, parseTargetUrl(url))).toBe(true);
    },
  );
});

describe('an existing account', () => {
  test.each([
    ['a loginUrl', { loginUrl: 'https://www.example.test/in' }],
    ['a loginUrl on another host', { loginUrl: 'https://other.test/' }],
    ['unnormalized values', { title: '', host: 'Mühle.test', login: ' jane ', password: ' p ' }],
    ['optional fields', { group: 'Work', otherHosts: ['B.test', 'Old name'] }],
    ['a Steam key', { otp: createOtp({ type: 'steam' }) }],
    ['seven digits', { otp: createOtp({ digits: 7, period: 20, algorithm: 'SHA256' }) }],
    ['a short key', { otp: createOtp({ secret: 'JBSWY3DP' }) }],
    ['only a note', { host: '', login: '', password: '', notes: 'Door code\n' }],
  ])('with %s is unchanged by an untouched form', (_, fields) => {
    const account = { ...ACCOUNT, ...fields };
    expect(submitEdit(account, {})).toEqual({ fields: account });
  });

  test('rejects a short key that was changed', () => {
    const account = { ...ACCOUNT, otp: createOtp({ secret: 'JBSWY3DP' }) };
    const { errors } = submitEdit(account, { otpSecret: 'JBSWY3DA' });
    expect(errors.otpSecret.code).toBe('otpSecretTooShort');
  });

  test('requires a password when its only key is removed', () => {
    const account = { ...ACCOUNT, password: '', otp: createOtp() };
    expect(submitEdit(account, { otpSecret: '' }).errors.password.code).toBe('passwordRequired');
  });

  test('drops loginUrl when the host is replaced', () => {
    const account = { ...ACCOUNT, loginUrl: 'https://example.test/in' };
    expect(submitEdit(account, { host: 'other.test' }).fields.loginUrl).toBeNull();
  });

  test('clears emptied optional fields', () => {
    const account = { ...ACCOUNT, group: 'Work', otherHosts: ['b.test'] };
    const { fields } = submitEdit(account, { group: '', otherHosts: '' });
    expect({ ...account, ...fields }).toEqual(ACCOUNT);
  });
});

describe('a HOTP counter that advanced from 5 to 7 while the form was open', () => {
  const createHotpAccount = (counter) => ({
    ...ACCOUNT,
    otp: createOtp({ type: 'hotp', counter }),
  });

  test.each([
    ['is not lowered by an untouched input', {}, 7],
    ['is not lowered by pasting its URI', { otpSecret: `otpauth://hotp/A?secret=${SECRET}` }, 7],
    ['takes a typed value', { otpCounter: '2' }, 2],
    ['does not apply to another key', { otpSecret: `otpauth://hotp/A?secret=AA${SECRET}` }, 0],
  ])('%s', (_, changedValues, expectedCounter) => {
    const values = { ...getFormValues(createHotpAccount(5)), ...changedValues };
    expect(validateAccountForm(values, createHotpAccount(7)).fields.otp.counter).toBe(
      expectedCounter,
    );
  });
});
