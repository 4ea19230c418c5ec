// Reading OTP keys. The expectations in codes.json are model-labelled.
import { createOtpConfig } from '../../../core/otp/config.js';
import { generateOtpCode } from '../../../core/otp/generate.js';
import { parseOtpText } from '../../../core/otp/parse.js';
import cases from '../../fixtures/codes.json';

const SECRET = 'JBSWY3DPEHPK3PXP';
const ERROR_CODES_BY_REASON = {
  'bad-secret': 'invalidOtpSecret',
  'missing-secret': 'missingOtpSecret',
  'unsupported-algorithm': 'unsupportedOtpAlgorithm',
};
const otpCases = cases.filter(({ kind }) => kind !== 'host');

describe('parseOtpText', () => {
  test.each(otpCases.filter(({ expected }) => expected.ok))('reads $id', ({ input, expected }) => {
    const { ok, issuer = '', account = '', time, code, ...otp } = expected;
    const result = parseOtpText(input);
    expect(result).toMatchObject({ otp, issuer, accountName: account });
    expect(generateOtpCode(result.otp, time)).toBe(code);
  });

  test.each(otpCases.filter(({ expected }) => !expected.ok))(
    'rejects $id',
    ({ input, expected }) => {
      expect(() => parseOtpText(input)).toThrow(ERROR_CODES_BY_REASON[expected.reason]);
    },
  );

  test.each([
    ['Disney+:jane', '&issuer=Disney+', 'Disney+', 'jane'],
    ['Mail:jane+tag@example.test', '', 'Mail', 'jane+tag@example.test'],
    ['100% Club:jane', '', '100% Club', 'jane'],
    ['Reed & Rush:jane', '&issuer=Reed & Rush', 'Reed & Rush', 'jane'],
    ['jane', '&issuer=M%C3%BChle', 'Mühle', 'jane'],
    [':jane', '', '', 'jane'],
  ])('splits the label %s', (label, parameters, issuer, accountName) => {
    const result = parseOtpText(`otpauth://totp/${label}?secret=${SECRET}${parameters}`);
    expect(result).toMatchObject({ issuer, accountName });
  });

  test('ignores the case of the scheme, type and parameter names', () => {
    const { otp } = parseOtpText(`OTPAUTH://HOTP/Demo?SECRET=${SECRET}&Counter=7`);
    expect(otp).toMatchObject({ type: 'hotp', secret: SECRET, counter: 7 });
  });

  test('accepts a parameter repeated with the same value', () => {
    expect(parseOtpText(`otpauth://totp/A?secret=${SECRET}&digits=8&digits=8`).otp.digits).toBe(8);
  });

  test.each([
    [`otpauth://totp/A?secret=${SECRET}&secret=${SECRET}AA`, 'ambiguousCode'],
    [`otpauth://yaotp/A?secret=${SECRET}`, 'unsupportedOtpType'],
    ['otpauth://totp/A', 'missingOtpSecret'],
    ['https://example.test/', 'invalidOtpSecret'],
  ])('rejects %s', (text, errorCode) => {
    expect(() => parseOtpText(text)).toThrow(errorCode);
  });
});

describe('createOtpConfig', () => {
  test('fills in every default', () => {
    expect(createOtpConfig({ secret: SECRET, digits: null, period: '' })).toEqual({
      type: 'totp',
      secret: SECRET,
      digits: 6,
      period: 30,
      algorithm: 'SHA1',
      counter: 0,
    });
  });

  test('removes the separators that copying from a page adds', () => {
    expect(createOtpConfig({ secret: '\u200ejbsw\u00a0y3dp-ehpk\u20113pxp\n' }).secret).toBe(
      SECRET,
    );
  });

  test('ignores a field that the type does not use', () => {
    expect(createOtpConfig({ type: 'HOTP', secret: SECRET, period: 0 }).period).toBe(30);
  });

  test.each([
    [{ secret: 'JBSWY3DPEHPK3Pß' }, 'invalidOtpSecret'],
    [{ secret: 'JBSW=Y3DPEHPK3PXP' }, 'invalidOtpSecret'],
    [{ secret: 'A' }, 'invalidOtpSecret'],
    [{ digits: 5 }, 'invalidOtpDigits'],
    [{ digits: 9 }, 'invalidOtpDigits'],
    [{ period: 0 }, 'invalidOtpPeriod'],
    [{ period: '30s' }, 'invalidOtpPeriod'],
    [{ period: 1.5 }, 'invalidOtpPeriod'],
    [{ type: 'hotp', counter: -1 }, 'invalidOtpCounter'],
    [{ type: 'hotp', counter: '9007199254740993' }, 'invalidOtpCounter'],
    [{ algorithm: 'MD5' }, 'unsupportedOtpAlgorithm'],
  ])('rejects %j', (fields, errorCode) => {
    expect(() => createOtpConfig({ secret: SECRET, ...fields })).toThrow(errorCode);
  });
});
