// TextEncoder, btoa and atob. They are native on a phone, so timings here overstate their cost.
const BASE64_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const CHAR_CODES_BY_SEXTET = getCharCodes(BASE64_ALPHABET);
const SEXTETS_BY_CHAR_CODE = Array.from({ length: 128 }, (_, charCode) =>
  CHAR_CODES_BY_SEXTET.indexOf(charCode),
);
const MAX_ARGUMENT_COUNT = 8192;

function getCharCodes(binaryString) {
  const charCodes = new Uint8Array(binaryString.length);
  for (let index = 0; index < binaryString.length; index++) {
    charCodes[index] = binaryString.charCodeAt(index);
  }
  return charCodes;
}

function createBinaryString(charCodes) {
  const chunks = [];
  for (let offset = 0; offset < charCodes.length; offset += MAX_ARGUMENT_COUNT) {
    const chunk = charCodes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    chunks.push(String.fromCharCode.apply(null, chunk));
  }
  return chunks.join('');
}

function replaceLoneSurrogates(text) {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (match) =>
    match.length === 2 ? match : '\ufffd',
  );
}

export class TextEncoder {
  encode(text = '') {
    try {
      // encodeURI is the only native UTF-8 encoder in this VM.
      return getCharCodes(unescape(encodeURI(text)));
    } catch (error) {
      if (!(error instanceof URIError)) throw error;
      return this.encode(replaceLoneSurrogates(text));
    }
  }
}

/** Implements btoa. */
export function encodeBase64(binaryString) {
  const { length } = binaryString;
  const output = new Uint8Array(Math.ceil(length / 3) * 4);
  let outputIndex = 0;
  for (let index = 0; index < length; index += 3) {
    // Past the end, charCodeAt returns NaN, which bitwise operators read as 0.
    const first = binaryString.charCodeAt(index);
    const second = binaryString.charCodeAt(index + 1);
    const third = binaryString.charCodeAt(index + 2);
    if ((first | second | third) > 0xff) throw new Error('btoa: input is not Latin-1');
    const bits = (first << 16) | (second << 8) | third;
    output[outputIndex++] = CHAR_CODES_BY_SEXTET[bits >> 18];
    output[outputIndex++] = CHAR_CODES_BY_SEXTET[(bits >> 12) & 0x3f];
    output[outputIndex++] = CHAR_CODES_BY_SEXTET[(bits >> 6) & 0x3f];
    output[outputIndex++] = CHAR_CODES_BY_SEXTET[bits & 0x3f];
  }
  return createBinaryString(output.fill('='.charCodeAt(0), Math.ceil((length * 4) / 3)));
}

/** Implements atob. */
export function decodeBase64(text) {
  const output = new Uint8Array(text.length);
  let outputIndex = 0;
  let sextetCount = 0;
  let bits = 0;
  let index = 0;
  for (; index < text.length; index++) {
    const sextet = SEXTETS_BY_CHAR_CODE[text.charCodeAt(index)];
    if (sextet >= 0) {
      bits = (bits << 6) | sextet;
      const indexInBlock = sextetCount++ & 3;
      if (indexInBlock > 0) output[outputIndex++] = bits >> (6 - 2 * indexInBlock);
    } else if (!'\t\n\f\r '.includes(text[index])) {
      break;
    }
  }
  const padding = text.slice(index).replace(/[\t\n\f\r ]/g, '');
  const expectedPadding = '='.repeat((4 - (sextetCount % 4)) % 4);
  if (sextetCount % 4 === 1 || (padding !== '' && padding !== expectedPadding)) {
    throw new Error('atob: input is not Base64');
  }
  return createBinaryString(output.subarray(0, outputIndex));
}
