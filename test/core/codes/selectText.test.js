// Photos and pasted text that hold more than one code.
import { parseScannedCode } from '../../../core/codes/parse.js';
import { selectCodeText } from '../../../core/codes/selectText.js';
import { SIGN_IN_TEXT } from '../../support/sampleData.js';

const ADVERT = 'https://apps.example.test/get';
const OTP_TEXTS = ['a', 'b'].map((name) => `otpauth://totp/${name}?secret=JBSWY3DPEHPK3PXP`);

test('an unrelated code beside a known one is ignored', () => {
  expect(selectCodeText([ADVERT, SIGN_IN_TEXT, ADVERT])).toBe(SIGN_IN_TEXT);
});

test('several OTP codes become one list', () => {
  expect(selectCodeText([...OTP_TEXTS, ADVERT])).toBe(OTP_TEXTS.join('\n'));
});

test('a sign-in code beside another known code is refused', () => {
  expect(() => selectCodeText([SIGN_IN_TEXT, OTP_TEXTS[0]])).toThrow('severalCodes');
});

test.each([SIGN_IN_TEXT, OTP_TEXTS[0]])('a second line after %s is not read as a value', (text) => {
  expect(parseScannedCode(`${text}\n${ADVERT}`)).toMatchObject({ reason: 'malformedCode' });
});
