// The browser half of QR sign-in: draws a code, waits for the phone and replaces an expired code.
const POLL_INTERVAL_MS = 1000;

export async function postJson(url, body = {}, signal) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal,
  });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}.`);
  return response.json();
}

/**
 * container: holds an <img> for the code, an <a> that opens it in the app on the same phone, and
 *   an <output> for connection errors.
 * path: where the router of qrAuthServer.js is mounted.
 * kind: 'signin', or 'register' with the new user's login.
 * Resolves to true once this browser is signed in, and to false if signal aborts first.
 */
export async function waitForQrAuth(container, { path, kind = 'signin', login, signal }) {
  let code = null;
  while (!signal?.aborted) {
    try {
      if (!code) {
        code = await postJson(`${path}/codes`, { kind, login }, signal);
        container.querySelector('img').src = code.image;
        container.querySelector('a').href = code.text;
      }
      const { status } = await postJson(`${path}/codes/${code.sid}`, {}, signal);
      container.querySelector('output').value = '';
      if (status === 'signedIn') return true;
      if (status === 'expired') code = null;
    } catch {
      if (signal?.aborted) break;
      container.querySelector('output').value = 'No connection. Trying again…';
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return false;
}
