// Reduces "host[:port]" to the one ASCII spelling that every URL parser reads alike.
import punycode from 'punycode/punycode.js';
import { URL } from 'whatwg-url-minimum';

const MAX_PORT = 65_535;
const MAX_HOST_LENGTH = 253;
const AUTHORITY_PATTERN = /^(\[[\da-f:.]+\]|[^:[]+)(?::(\d{1,5}))?$/i;
const NON_ASCII_PATTERN = /[^ -~]/;
const PUNYCODE_LABEL_PATTERN = /(?:^|\.)xn--/i;
const DOMAIN_PATTERN = /^[a-z\d_-]{1,63}(?:\.[a-z\d_-]{1,63})*\.?$/;
const UNICODE_DOMAIN_PATTERN = /^[\p{Letter}\p{Mark}\p{Number}._-]+$/u;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/u;
const NUMERIC_SUFFIX_PATTERN = /(?:^|\.)(?:\d+|0x[\da-f]*)\.?$/;
const OCTET_PATTERN = /^(?:0|[1-9]\d{0,2})$/;

function normalizeIpv6Address(literal) {
  return URL.parse(`http://${literal}/`)?.hostname ?? null;
}

function isIpv4Address(host) {
  const octets = host.split('.');
  return (
    octets.length === 4 && octets.every((octet) => OCTET_PATTERN.test(octet) && Number(octet) < 256)
  );
}

function foldUnicodeDomain(domain) {
  // Characters are lower-cased singly, as browsers do: a whole word would get a final sigma.
  return Array.from(domain.normalize('NFKC'), (character) => character.toLowerCase())
    .join('')
    .normalize('NFC')
    .replace(/\u3002/g, '.');
}

function decodePunycode(domain) {
  try {
    return punycode.toUnicode(domain);
  } catch {
    return null;
  }
}

/** Returns null unless the result is the canonical encoding of visible letters and digits. */
function encodeInternationalDomain(domain) {
  const encoded = punycode.toASCII(foldUnicodeDomain(domain));
  const decoded = decodePunycode(encoded);
  const isValid =
    decoded !== null &&
    UNICODE_DOMAIN_PATTERN.test(decoded) &&
    !INVISIBLE_PATTERN.test(decoded) &&
    !PUNYCODE_LABEL_PATTERN.test(decoded) &&
    punycode.toASCII(foldUnicodeDomain(decoded)) === encoded;
  return isValid ? encoded : null;
}

function normalizeHost(text) {
  if (text.length > MAX_HOST_LENGTH) return null;
  if (text.startsWith('[')) return normalizeIpv6Address(text);
  const isInternational = NON_ASCII_PATTERN.test(text) || PUNYCODE_LABEL_PATTERN.test(text);
  const host = isInternational ? encodeInternationalDomain(text) : text.toLowerCase();
  if (host === null || !DOMAIN_PATTERN.test(host)) return null;
  // Parsers disagree on octal, hexadecimal and shortened IPv4 addresses such as 010.0x1.1.
  return NUMERIC_SUFFIX_PATTERN.test(host) && !isIpv4Address(host) ? null : host;
}

/** Returns { host, port } (`port` is null when absent), or null when `text` is not a host. */
export function parseAuthority(text) {
  const match = AUTHORITY_PATTERN.exec(text);
  if (!match) return null;
  const host = normalizeHost(match[1]);
  const port = match[2] === undefined ? null : Number(match[2]);
  return host === null || port === 0 || port > MAX_PORT ? null : { host, port };
}

/** Returns "host:port", or `host` alone when `port` is null. */
export function formatAuthority(host, port) {
  return port === null ? host : `${host}:${port}`;
}
