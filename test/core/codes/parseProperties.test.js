// Seeded property tests of the code reader, with Node's URL parser as the reference.
import * as fc from 'fast-check';

import { parseScannedCode } from '../../../core/codes/parse.js';
import { parseTargetUrl } from '../../../core/hosts/targetUrl.js';

const RUN_OPTIONS = { seed: 2468, numRuns: 2000 };
const KINDS = ['signin', 'account', 'register', 'otp', 'unknown'];
const CODE_PREFIXES = ['', 'qrauth:signin?sid=1&url=', 'qrauth:account?host=', 'otpauth://totp/'];
const HOST_FRAGMENTS = [
  'example',
  'WWW.',
  '.test',
  '127.0.0',
  '.1',
  '0x7f',
  'xn--',
  ':8443',
  ...'.-_0üßΣςİＡ。例',
];
const DELIMITERS = [...'@/\\?#:%[] \t\u202e\u200b\u00ad／＠℀', '%2e', '[::1]'];

const anyText = fc.string({ unit: 'binary' });
const urlFragment = fc.oneof(
  { arbitrary: fc.constantFrom(...HOST_FRAGMENTS), weight: 5 },
  { arbitrary: fc.constantFrom(...DELIMITERS), weight: 1 },
);
const anyUrl = fc.oneof(
  {
    arbitrary: fc.string({ unit: urlFragment, maxLength: 6 }).map((text) => `https://${text}`),
    weight: 4,
  },
  {
    arbitrary: fc.webUrl({
      authoritySettings: { withIPv4Extended: true, withIPv6: true, withPort: true },
      withQueryParameters: true,
    }),
    weight: 1,
  },
);

test('any text is classified without an exception', () => {
  const property = fc.property(fc.constantFrom(...CODE_PREFIXES), anyText, (prefix, text) => {
    expect(KINDS).toContain(parseScannedCode(prefix + text).kind);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the displayed host is the host that Node reads in the scanned and the sent URL', () => {
  const property = fc.property(anyUrl, (url) => {
    const code = parseScannedCode(`qrauth:signin?sid=1&url=${encodeURIComponent(url)}`);
    fc.pre(code.kind === 'signin');
    const target = parseTargetUrl(code.url);
    // Node also applies IDNA's registration rules, which reject some well-formed punycode labels.
    fc.pre(!target.host.includes('xn--') || URL.canParse(code.url));
    expect(target.url).toBe(code.url);
    expect(new URL(code.url).host).toBe(target.displayHost);
    expect(new URL(url).host).toBe(target.displayHost);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('any percent-encoded password is read exactly', () => {
  const property = fc.property(anyText, (password) => {
    const text = `qrauth:account?host=a.test&password=${encodeURIComponent(password)}`;
    expect(parseScannedCode(text).fields.password).toBe(password);
  });
  fc.assert(property, RUN_OPTIONS);
});
