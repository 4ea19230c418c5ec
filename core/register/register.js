// Registers a new account. It is saved as pending before anything is sent, so no secret can be lost.
import { didSucceed } from '../async.js';
import { getPrefilledAccount } from '../codes/prefill.js';
import { parseTargetUrl } from '../hosts/targetUrl.js';
import { createOtpConfig } from '../otp/config.js';
import { activateAccount, findPendingAccount } from './pending.js';

export function createRegister({ vault, accounts, siteRequests }) {
  /** A pending account with the same login keeps its secrets, which the site may already have. */
  function savePendingAccount(code, { title, login, password, otpSecret }) {
    const pending = findPendingAccount(
      accounts.getState().accounts,
      parseTargetUrl(code.url),
      login,
    );
    const secrets = {
      password: pending?.password || password,
      otp: pending?.otp ?? (otpSecret ? createOtpConfig({ secret: otpSecret }) : null),
    };
    const need = ['password', 'otp'].filter((kind) => secrets[kind]);
    const fields = { title, ...secrets, registration: { url: code.url, sid: code.sid, need } };
    if (pending) return accounts.updateAccount(pending.id, fields);
    return accounts.createAccount({
      ...getPrefilledAccount(code),
      ...fields,
      login,
      status: 'pending',
    });
  }

  async function postRegistration(account, options) {
    const { url, sid, need } = account.registration;
    const extraBody = need.includes('otp') && account.otp ? { otpSecret: account.otp.secret } : {};
    const outcome = await siteRequests.post({ url, sid, account, extraBody, ...options });
    if (outcome.result === 'ok') {
      // If this write fails, the account stays pending until its first sign-in.
      const buildChange = () => ({
        putAccounts: [activateAccount(accounts.requireAccount(account.id))],
      });
      await didSucceed(vault.update(buildChange));
    }
    return { accountId: account.id, outcome };
  }

  /** `fields` is `{ title, login, password, otpSecret }`. Resolves to `{ accountId, outcome }`. */
  function send({ code, fields, httpConfirmed }) {
    return siteRequests.runOncePerSession(code, async () => {
      siteRequests.assertHttpAllowed(parseTargetUrl(code.url), httpConfirmed);
      return postRegistration(await savePendingAccount(code, fields), { httpConfirmed });
    });
  }

  function resend({ accountId, httpConfirmed }) {
    const account = accounts.requireAccount(accountId);
    return siteRequests.runOncePerSession(account.registration, () =>
      postRegistration(account, { httpConfirmed, ignoreOffline: true }),
    );
  }

  return { send, resend };
}
