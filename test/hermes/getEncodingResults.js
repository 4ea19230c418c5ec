// Calls the encoding globals, so that the shims can be compared with Node's built-ins.
const TEXTS = [
  '',
  'a',
  'ab',
  'abc',
  '\0\xff\x80%20',
  'Mühle 例 🔑',
  '🔑\ud800x',
  'long'.repeat(5000),
];
const BASE64_TEXTS = [
  '',
  'YQ==',
  'YQ',
  'YWI=',
  'YW\nJj ',
  '/+8A',
  'Y',
  'YQ=',
  'YQ==YQ==',
  'YWJj=',
  'a-b_',
  'YWJé',
];

function getResultOrNull(callback) {
  try {
    return callback();
  } catch {
    return null;
  }
}

export function getEncodingResults() {
  const encodedTexts = TEXTS.map((text) => new TextEncoder().encode(text));
  return {
    encode: encodedTexts.map((bytes) => bytes.join()),
    decode: encodedTexts.map((bytes) => new TextDecoder().decode(bytes)),
    btoa: TEXTS.map((text) => getResultOrNull(() => btoa(text))),
    atob: BASE64_TEXTS.map((text) => getResultOrNull(() => atob(text))),
  };
}
