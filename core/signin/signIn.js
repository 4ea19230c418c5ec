// Sends an account's credentials to the address of a sign-in code, and logs the outcome.
import { didSucceed } from '../async.js';
import { parseTargetUrl } from '../hosts/targetUrl.js';
import { activateAccount } from '../register/pending.js';

// A success also activates a pending account: the reply to its registration may have been lost.
function markSignedIn(account, target, timestamp) {
  // The query is left out of the endpoint because it may identify one session.
  const endpoint = account.endpoint ?? target.url.split('?')[0];
  return { ...activateAccount(account), endpoint, lastUsedAt: timestamp };
}

export function createSignIn({ vault, accounts, records, siteRequests }) {
  /** The outcome stands even when it cannot be stored; `isLogged` says which. */
  async function logOutcome({ code, accountId }, outcome) {
    const target = parseTargetUrl(code.url);
    const { result, httpStatus } = outcome;
    const update = vault.update(() => {
      const account = accounts.requireAccount(accountId);
      const event = records.buildEvent({ accountId, host: target.displayHost, result, httpStatus });
      const putAccounts = result === 'ok' ? [markSignedIn(account, target, event.at)] : [];
      return { addEvent: event, putAccounts };
    });
    return { ...outcome, isLogged: await didSucceed(update) };
  }

  function send({ code, accountId, httpConfirmed, ignoreOffline }) {
    const { url, sid } = code;
    return siteRequests.runOncePerSession(code, accountId, async () => {
      const account = accounts.requireAccount(accountId);
      const outcome = await siteRequests.post({ url, sid, account, httpConfirmed, ignoreOffline });
      return logOutcome({ code, accountId }, outcome);
    });
  }

  /** Sends nothing. Resolves to the logged offline outcome, or to null when there is a connection. */
  async function checkOffline({ code, accountId }) {
    const outcome = await siteRequests.detectOffline();
    return outcome && logOutcome({ code, accountId }, outcome);
  }

  return { getHttpPolicy: siteRequests.getHttpPolicy, checkOffline, send };
}
