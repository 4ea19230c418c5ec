// Keeps docs/integration.md and the formats of Integration info in step with the code.
import { readdirSync, readFileSync } from 'node:fs';

import { CONTRACT_FORMATS } from '../../constants/contract.js';
import {
  KILOBYTE,
  MAX_CODE_LENGTH,
  MAX_REPLY_BYTES,
  MAX_SITE_MESSAGE_LENGTH,
} from '../../constants/limits.js';
import { MAX_CLOCK_SKEW_MS, REQUEST_TIMEOUT_MS, SECOND_MS } from '../../constants/timings.js';
import { parseScannedCode } from '../../core/codes/parse.js';
import { classifyResponse } from '../../core/signin/outcome.js';
import settingsTexts from '../../locales/en/settings.js';
import signInTexts from '../../locales/en/signIn.js';

const markdown = readFileSync('docs/integration.md', 'utf8');
const unwrappedMarkdown = markdown.replace(/\s+/g, ' ');

const SAMPLE_VALUES = {
  '<https URL>': 'https://example.test/auth?a=1&b=2',
  '<session id>': 'a81f+/=',
  '<login>': 'jane doe',
  '<host>': 'example.test',
  '<password>': 'a&b+c',
  '<title>': 'Example',
  '<label>': 'jane',
  '<Base32 key>': 'JBSWY3DPEHPK3PXP',
  '<issuer>': 'Example',
};
const SESSION = { url: SAMPLE_VALUES['<https URL>'], sid: SAMPLE_VALUES['<session id>'] };

function readCode(text) {
  const { fields, ...code } = parseScannedCode(text);
  return { ...code, ...fields };
}

test.each([
  ['signInCode', { kind: 'signin', ...SESSION }],
  [
    'registrationCode',
    { kind: 'register', ...SESSION, login: 'jane doe', need: ['password', 'otp'] },
  ],
  [
    'accountCode',
    {
      kind: 'account',
      host: 'example.test',
      login: 'jane doe',
      password: 'a&b+c',
      title: 'Example',
    },
  ],
  ['otpCode', { kind: 'otp', secret: 'JBSWY3DPEHPK3PXP', issuer: 'Example', account: 'jane' }],
])('the app reads the published %s', (name, expectedCode) => {
  const text = CONTRACT_FORMATS.codes[name].replace(/<.+?>/g, (placeholder) =>
    encodeURIComponent(SAMPLE_VALUES[placeholder]),
  );
  expect(readCode(text)).toMatchObject(expectedCode);
});

test.each([
  ['successReply', 200, { result: 'ok', confirmCode: null }],
  ['confirmReply', 200, { result: 'ok', confirmCode: '4821' }],
  ['refusalReply', 401, { result: 'rejected', message: '…' }],
])('the app reads the published %s', (name, status, expectedOutcome) => {
  const reply = JSON.parse(CONTRACT_FORMATS.replies[name]);
  expect(classifyResponse({ status, reply })).toMatchObject(expectedOutcome);
});

test.each(Object.values(CONTRACT_FORMATS).flatMap(Object.entries))(
  'the document gives the same %s as Integration info',
  (_, format) => {
    expect(markdown).toContain(`\`${format}\``);
  },
);

// test.each fails on an empty table, so a reformatted document cannot skip these.
const READER_EXAMPLES = [...markdown.matchAll(/`(qrauth:\S+)` +\| `(\{.+\})`/g)];

test.each(READER_EXAMPLES.map(([, text, json]) => [text, json]))(
  'the app reads %s as %s',
  (text, json) => {
    expect(readCode(text)).toMatchObject(JSON.parse(json));
  },
);

const answersSection = unwrappedMarkdown.split('### Answers')[1].replace(/`.+?`/g, '');
const QUOTED_TEXTS = [...answersSection.matchAll(/"(.+?)"/g)].map(([, text]) => text);

test.each(QUOTED_TEXTS)('the app has the quoted text "%s"', (text) => {
  expect(JSON.stringify(signInTexts)).toContain(text);
});

test.each([
  `${MAX_CODE_LENGTH.toLocaleString('en')} characters`,
  `${MAX_SITE_MESSAGE_LENGTH} characters`,
  `${MAX_REPLY_BYTES / KILOBYTE} KB`,
  `within ${REQUEST_TIMEOUT_MS / SECOND_MS} seconds`,
])('the document and Integration info give the limit "%s"', (limit) => {
  expect(unwrappedMarkdown).toContain(limit);
  expect(JSON.stringify(settingsTexts.integration)).toContain(limit);
});

test('the document gives the clock tolerance', () => {
  expect(unwrappedMarkdown).toContain(`more than ${MAX_CLOCK_SKEW_MS / SECOND_MS} seconds`);
});

test.each(readdirSync('examples/site'))('the document links to %s', (fileName) => {
  expect(markdown).toContain(`(../examples/site/${fileName})`);
});
