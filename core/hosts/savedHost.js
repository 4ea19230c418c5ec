// The hosts stored on an account: normalizing typed input, and matching them to a target.
import { formatAuthority, parseAuthority } from './authority.js';
import { DEFAULT_PORTS } from './targetUrl.js';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const WEB_URL_PATTERN = /^(https?):\/\/(?:[^/\\?#]*@)?([^/\\?#]*)/i;
const PATH_START_PATTERN = /[/?#]/;
// Without non-ASCII characters or an IPv6 bracket, normalizing a host only changes its case.
const PLAIN_ASCII_PATTERN = /^[\w .:/-]*$/;

/** Returns `host` without a trailing dot and a leading "www.". */
function getComparableHost(host) {
  const name = host.endsWith('.') ? host.slice(0, -1) : host;
  // In "www.app", "www" is the registered name and not a prefix.
  return name.startsWith('www.') && name.includes('.', 4) ? name.slice(4) : name;
}

function parseWebUrl(text) {
  const match = WEB_URL_PATTERN.exec(text);
  const authority = match && parseAuthority(match[2]);
  if (!authority) return null;
  const isDefaultPort = authority.port === DEFAULT_PORTS[match[1].toLowerCase()];
  return { host: authority.host, port: isDefaultPort ? null : authority.port };
}

/** One word with no scheme and no port, such as "GitHub", names a service and not a host. */
function isServiceName({ host, port }) {
  const name = getComparableHost(host);
  return port === null && name !== 'localhost' && !name.includes('.') && !name.startsWith('[');
}

/** Returns { host, port } of a URL or bare host, or null for any other `text`. */
function parseSavedHost(text) {
  if (SCHEME_PATTERN.test(text)) return parseWebUrl(text);
  const pathIndex = text.search(PATH_START_PATTERN);
  const authority = parseAuthority(pathIndex === -1 ? text : text.slice(0, pathIndex));
  return authority && !isServiceName(authority) ? authority : null;
}

/**
 * Splits typed or imported `text` into { host, loginUrl }. A service name is kept as typed.
 * A URL that is malformed or not HTTP(S) gives an empty host.
 */
export function normalizeHostInput(text) {
  const input = text.trim();
  const authority = parseSavedHost(input);
  const hasScheme = SCHEME_PATTERN.test(input);
  if (!authority) return { host: hasScheme ? '' : input, loginUrl: null };
  const host = formatAuthority(authority.host, authority.port);
  if (hasScheme) return { host, loginUrl: input };
  return { host, loginUrl: PATH_START_PATTERN.test(input) ? `https://${input}` : null };
}

/** Returns `text` as an entry of `otherHosts`, or null when it could match no target. */
export function normalizeOtherHost(text) {
  const input = text.trim();
  const authority = parseSavedHost(input);
  if (!authority) return null;
  // Without its scheme, "http://nas/" would become a service name.
  return isServiceName(authority) ? input : formatAuthority(authority.host, authority.port);
}

/** Returns a string that is equal for two spellings of one host, or of one service name. */
export function getHostKey(savedHost) {
  const input = savedHost.trim();
  const authority = parseSavedHost(input);
  if (!authority) return input.toLowerCase();
  return formatAuthority(getComparableHost(authority.host), authority.port);
}

function matchesSavedHost(savedHost, targetHost, targetPort) {
  // Rejects nearly every account of a large vault without parsing.
  if (PLAIN_ASCII_PATTERN.test(savedHost) && !savedHost.toLowerCase().includes(targetHost)) {
    return false;
  }
  const authority = parseSavedHost(savedHost.trim());
  return (
    authority !== null &&
    getComparableHost(authority.host) === targetHost &&
    (authority.port === null || authority.port === targetPort)
  );
}

/** Returns a predicate: whether an account's host or one of its `otherHosts` is that of `target`. */
export function createTargetMatcher(target) {
  const targetHost = getComparableHost(target.host);
  const isOneWord = !targetHost.includes('.');
  const matchesHost = (savedHost) => matchesSavedHost(savedHost, targetHost, target.port);

  return function matchesAccount({ host, otherHosts, loginUrl }) {
    if (matchesHost(host) || otherHosts?.some(matchesHost)) return true;
    // A one-word host such as "nas" is not a service name when `loginUrl` has the same host.
    return isOneWord && getComparableHost(host) === targetHost && matchesHost(loginUrl ?? '');
  };
}

export const matchesTarget = (account, target) => createTargetMatcher(target)(account);
