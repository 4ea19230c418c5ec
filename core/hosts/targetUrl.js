// The address in a sign-in or registration code, rebuilt from the parts that the user is shown.
import { URL } from 'whatwg-url-minimum';

import { formatAuthority, parseAuthority } from './authority.js';

export const DEFAULT_PORTS = { http: 80, https: 443 };

// The fragment is left out, since it is never sent.
const URL_PATTERN = /^(https?):\/\/([^/?#]+)([^#]*)/i;
const FORBIDDEN_CHARACTER_PATTERN = /[\\\s\p{Control}\p{Bidi_Control}]/u;
const MALFORMED_ESCAPE_PATTERN = /%(?![\da-f]{2})/i;

/**
 * Returns { url, host, port, displayHost, path, query, isSecure }, where `url` is exactly the
 * scheme, `displayHost`, `path` and `query`. Returns null unless `text` is an HTTP(S) URL without
 * user information, whitespace, backslashes, control characters or direction characters.
 */
export function parseTargetUrl(text) {
  const match = URL_PATTERN.exec(text);
  if (!match || FORBIDDEN_CHARACTER_PATTERN.test(text)) return null;
  const [, schemeText, authorityText, pathAndQuery] = match;
  const authority = parseAuthority(authorityText);
  if (!authority || MALFORMED_ESCAPE_PATTERN.test(pathAndQuery)) return null;

  const scheme = schemeText.toLowerCase();
  const port = authority.port ?? DEFAULT_PORTS[scheme];
  const displayHost = formatAuthority(authority.host, port === DEFAULT_PORTS[scheme] ? null : port);
  const origin = `${scheme}://${displayHost}`;
  const parsedUrl = URL.parse(origin + pathAndQuery);
  if (!parsedUrl) return null;
  return {
    url: origin + parsedUrl.pathname + parsedUrl.search,
    host: authority.host,
    port,
    displayHost,
    path: parsedUrl.pathname,
    query: parsedUrl.search,
    isSecure: scheme === 'https',
  };
}

/** Returns the most serious difference between a stored `endpointUrl` and `target`, or null. */
export function getEndpointChange(endpointUrl, target) {
  const endpoint = endpointUrl ? parseTargetUrl(endpointUrl) : null;
  if (!endpoint) return null;
  if (endpoint.isSecure && !target.isSecure) return 'downgrade';
  // An upgrade from HTTP to HTTPS changes the default port, which is no cause for a warning.
  const usesDefaultPorts =
    endpoint.displayHost === endpoint.host && target.displayHost === target.host;
  if (endpoint.port !== target.port && !usesDefaultPorts) return 'port';
  return endpoint.path === target.path ? null : 'path';
}
