// Runs the code reader, host matching and form validation, for comparison between engines.
import { getFormValues, validateAccountForm } from '../../core/accounts/form.js';
import { parseScannedCode } from '../../core/codes/parse.js';
import { getPrefilledAccount } from '../../core/codes/prefill.js';
import { matchesTarget } from '../../core/hosts/savedHost.js';
import { parseTargetUrl } from '../../core/hosts/targetUrl.js';
import cases from '../fixtures/codes.json';

const SCANNED_TEXTS = [
  'qrauth:signin?url=https://example.test/auth?a=1&b=%2F&sid=s1',
  'qrauth:signin?url=https://ＭÜＨＬＥ。test/ü&sid=s1',
  'qrauth:signin?url=http://[0::1]:8080/&sid=s1',
  'qrauth:signin?url=https://example.test/\u202e&sid=s1',
  'qrauth:account?host=example.test&login=jane&password=%F0%9F%94%91+%26',
  'qrauth:register?url=https%3A%2F%2Fexample.test&sid=r1&login=jane&need=password,otp',
  ...cases.filter(({ kind }) => kind === 'otpauth').map(({ input }) => input),
];

export function getReaderResults() {
  const codes = SCANNED_TEXTS.map(parseScannedCode);
  return {
    codes,
    forms: codes.map((code) => validateAccountForm(getFormValues(getPrefilledAccount(code)))),
    matches: cases
      .filter(({ kind }) => kind === 'host')
      .map(({ input }) => matchesTarget({ host: input.saved }, parseTargetUrl(input.url))),
  };
}
