// Registers a new account. It is saved as pending before anything is sent, so no secret can be lost.
import { didSucceed } from '../async.js';
import { getPrefilledAccount } from '../codes/prefill.js';
import { parseTargetUrl } from '../hosts/targetUrl.js';
import { createOtpConfig } from '../otp/config.js';
import { activateAccount, findPendingAccount } from './pending.js';

export function createRegister({ vault, accounts, siteRequests }) {
  /** An existing `pending` account keeps its secrets, which the site may already have. */
  function savePendingAccount(code, { title, login, password, otpSecret }, pending) {
    const secrets = {
      password: pending?.password || password,
      otp: pending?.otp ?? (otpSecret ? createOtpConfig({ secret: otpSecret }) : null),
    };
    const need = ['password', 'otp'].filter((kind) => secrets[kind]);
    const fields = {
      title,
      login,
      ...secrets,
      registration: { url: code.url, sid: code.sid, need },
    };
    if (pending) return accounts.updateAccount(pending.id, fields);
    return accounts.createAccount({
      ...getPrefilledAccount(code),
      ...fields,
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

  /**
   * `fields` is `{ title, login, password, otpSecret }`. `refusedAccountId` names a pending account
   * that gets this new login. Resolves to `{ accountId, outcome, isFirstAttempt }`.
   */
  function send({ code, fields, refusedAccountId, httpConfirmed }) {
    return siteRequests.runOncePerSession(code, fields.login, async () => {
      const target = parseTargetUrl(code.url);
      siteRequests.assertHttpAllowed(target, httpConfirmed);
      const pending = findPendingAccount(accounts.getState().accounts, target, fields.login);
      const account = await savePendingAccount(
        code,
        fields,
        pending ?? accounts.getAccount(refusedAccountId),
      );
      return { ...(await postRegistration(account, { httpConfirmed })), isFirstAttempt: !pending };
    });
  }

  function resend({ accountId, httpConfirmed }) {
    const account = accounts.requireAccount(accountId);
    return siteRequests.runOncePerSession(account.registration, account.login, () =>
      postRegistration(account, { httpConfirmed, ignoreOffline: true }),
    );
  }

  return { send, resend };
}
