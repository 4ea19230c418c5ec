// The SiteClient: posts JSON to a site, with a timeout, a reply size limit, no redirects and no cookies.
import { concatBytes } from '@noble/hashes/utils.js';

import { MAX_REPLY_BYTES } from '../../constants/limits.js';
import { REQUEST_TIMEOUT_MS } from '../../constants/timings.js';
import { AppError } from '../errors.js';
import { parseJsonOrNull } from '../json.js';

/** Returns the body as text, or null when it exceeds MAX_REPLY_BYTES. */
async function readLimitedBody(response) {
  if (!response.body) return '';
  const reader = response.body.getReader();
  const chunks = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > MAX_REPLY_BYTES) return null;
    chunks.push(chunk.value);
  }
  return new TextDecoder().decode(concatBytes(...chunks));
}

export function createSiteClient(fetch, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  async function sendRequest(url, body, signal) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Accept: 'application/json' },
      body: JSON.stringify(body),
      redirect: 'manual',
      credentials: 'omit',
      signal,
    });
    const text = await readLimitedBody(response);
    return {
      status: response.status,
      reply: parseJsonOrNull(text),
      isTooLarge: text === null,
      serverTime: Date.parse(response.headers.get('date')) || null,
    };
  }

  /**
   * Resolves to `{ status, reply, isTooLarge, serverTime }` for any HTTP status. `reply` is null
   * unless the body is JSON. Rejects with the AppError `timeout` or `unreachable`.
   */
  async function post(url, body) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    // A native body stream is not guaranteed to reject on abort, so the signal also ends the wait.
    const aborted = new Promise((_, reject) => controller.signal.addEventListener('abort', reject));
    try {
      return await Promise.race([sendRequest(url, body, controller.signal), aborted]);
    } catch {
      throw new AppError(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
      controller.abort();
    }
  }

  return { post };
}
