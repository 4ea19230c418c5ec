// Sends an account's credentials to the address of a sign-in code, and logs the outcome.
import { didSucceed } from '../async.js';
import { AppError } from '../errors.js';
import { matchesTarget } from '../hosts/savedHost.js';
import { parseTargetUrl } from '../hosts/targetUrl.js';

// A success also activates a pending account: the reply to its registration may have been lost.
function markSignedIn(account, target, timestamp) {
  // The query is left out of the endpoint because it may identify one session.
  const [endpoint] = target.url.split('?');
  const signedIn = { ...account, status: 'active', lastUsedAt: timestamp };
  signedIn.endpoint ??= endpoint;
  delete signedIn.registration;
  return signedIn;
}

export function createSignIn({ vault, accounts, records, siteRequests }) {
  async function buildBody(sid, { id, login, password, otp }) {
    const body = { sid, login, password };
    if (otp) body.otp = await accounts.takeOtpCode(id);
    return body;
  }

  async function logOutcome(accountId, target, outcome) {
    const { result, httpStatus } = outcome;
    const update = vault.update(() => {
      const account = accounts.requireAccount(accountId);
      const event = records.buildEvent({ accountId, host: target.displayHost, result, httpStatus });
      const putAccounts = result === 'ok' ? [markSignedIn(account, target, event.at)] : [];
      return { addEvent: event, putAccounts };
    });
    return { ...outcome, isLogged: await didSucceed(update) };
  }

  async function sendAndLog({ code, accountId, httpConfirmed, ignoreOffline }) {
    const target = parseTargetUrl(code.url);
    const account = accounts.requireAccount(accountId);
    if (!matchesTarget(account, target)) throw new AppError('hostMismatch');
    siteRequests.assertHttpAllowed(target, httpConfirmed);

    const outcome = await siteRequests.post(target, () => buildBody(code.sid, account), {
      ignoreOffline,
    });
    return logOutcome(accountId, target, outcome);
  }

  /** `request` is `{ code, accountId, httpConfirmed, ignoreOffline }`. Resolves to an outcome. */
  function send(request) {
    return siteRequests.runOncePerSession(request.code, () =>
      vault.keepOpen(() => sendAndLog(request)),
    );
  }

  /** Sends nothing. Resolves to the logged offline outcome, or to null when there is a connection. */
  async function checkOffline({ code, accountId }) {
    const outcome = await siteRequests.detectOffline();
    return outcome && logOutcome(accountId, parseTargetUrl(code.url), outcome);
  }

  return { getHttpPolicy: siteRequests.getHttpPolicy, checkOffline, send };
}
