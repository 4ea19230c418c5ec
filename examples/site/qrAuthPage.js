// The browser half of QR sign-in: draws a code, waits for the phone and replaces an expired code.
const POLL_INTERVAL_MS = 1000;
const MESSAGES = {
  connectionError: 'No connection. Trying again…',
  wrongConfirm: 'That isn’t the number on your phone. Try again.',
  confirmExpired: 'That sign-in was cancelled. Scan the new code.',
};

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
 * container: holds an <img> for the code, an <a> that opens it in the app on the same phone, a
 *   hidden <form> with one <input> for the confirmation number, and an <output> for messages.
 * path: where the router of qrAuthServer.js is mounted.
 * kind: 'signin', or 'register' with the new user's login.
 * Resolves to true once this browser is signed in, and to false if signal aborts first.
 */
export async function waitForQrAuth(container, { path, kind = 'signin', login, signal }) {
  const [image, link, form, input, output] = ['img', 'a', 'form', 'form input', 'output'].map(
    (selector) => container.querySelector(selector),
  );
  let code = null;
  let typedConfirm;

  function showConfirmForm(isShown) {
    if (form.hidden !== isShown) return;
    form.hidden = !isShown;
    image.hidden = isShown;
    link.hidden = isShown;
    output.value = '';
    form.reset();
    if (isShown) input.focus();
  }

  async function showNewCode() {
    code = await postJson(`${path}/codes`, { kind, login }, signal);
    image.src = code.image;
    link.href = code.text;
    const wasConfirming = !form.hidden;
    showConfirmForm(false);
    output.value = wasConfirming ? MESSAGES.confirmExpired : '';
  }

  // A submitted number travels with one poll, because each arrival counts as an attempt.
  async function pollStatus() {
    const body = { confirm: typedConfirm };
    typedConfirm = undefined;
    const { status } = await postJson(`${path}/codes/${code.sid}`, body, signal);
    if (output.value === MESSAGES.connectionError) output.value = '';
    return status;
  }

  form.onsubmit = (event) => {
    event.preventDefault();
    typedConfirm = input.value.replace(/\s/g, '');
    output.value = '';
  };
  showConfirmForm(false);

  while (!signal?.aborted) {
    try {
      if (!code) await showNewCode();
      const status = await pollStatus();
      if (status === 'signedIn') return true;
      if (status === 'needsConfirm') showConfirmForm(true);
      if (status === 'wrongConfirm') output.value = MESSAGES.wrongConfirm;
      if (status === 'expired') code = null;
    } catch {
      if (signal?.aborted) break;
      output.value = MESSAGES.connectionError;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return false;
}
