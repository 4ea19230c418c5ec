// What sign-in and registration share: the host and HTTP rules, the connection hint and the post.
import { AppError } from '../errors.js';
import { matchesTarget } from '../hosts/savedHost.js';
import { parseTargetUrl } from '../hosts/targetUrl.js';
import { classifyResponse, createOutcome } from './outcome.js';

export function createSiteRequests({ services, settings, vault, accounts }) {
  const { siteClient, network, clock } = services;
  const requestsInFlight = new Map();

  function getHttpPolicy(target) {
    if (target.isSecure) return 'secure';
    return settings.getState().allowHttp ? 'needsConfirmation' : 'refused';
  }

  function assertHttpAllowed(target, httpConfirmed) {
    const policy = getHttpPolicy(target);
    if (policy === 'refused') throw new AppError('httpRefused');
    if (policy === 'needsConfirmation' && !httpConfirmed) throw new AppError('httpUnconfirmed');
  }

  /** Resolves to the offline outcome, or to null when the phone may have a connection. */
  async function detectOffline() {
    const isConnected = await network.isConnected().catch(() => true);
    return isConnected ? null : createOutcome('offline_shown', 'offline');
  }

  /** Posts the credentials of `account` and resolves to an outcome. */
  async function post({ url, sid, account, extraBody, httpConfirmed, ignoreOffline }) {
    const target = parseTargetUrl(url);
    if (!matchesTarget(account, target)) throw new AppError('hostMismatch');
    assertHttpAllowed(target, httpConfirmed);
    const offlineOutcome = ignoreOffline ? null : await detectOffline();
    if (offlineOutcome) return offlineOutcome;

    const body = { sid, login: account.login, password: account.password, ...extraBody };
    if (account.otp) body.otp = await accounts.takeOtpCode(account.id);
    try {
      return classifyResponse(await siteClient.post(target.url, body), clock.getWallTime());
    } catch (error) {
      return createOutcome('network_error', error.code === 'timeout' ? 'timeout' : 'unreachable');
    }
  }

  /**
   * Keeps the vault open for `sendRequest`. While a session has a request in flight, a call with the
   * same `senderId` shares its result, and any other is refused.
   */
  async function runOncePerSession({ url, sid }, senderId, sendRequest) {
    const key = `${url}\n${sid}`;
    if (!requestsInFlight.has(key)) {
      const result = vault.keepOpen(sendRequest).finally(() => requestsInFlight.delete(key));
      requestsInFlight.set(key, { senderId, result });
    }
    const request = requestsInFlight.get(key);
    if (request.senderId !== senderId) throw new AppError('stillSending');
    return request.result;
  }

  return { getHttpPolicy, assertHttpAllowed, detectOffline, post, runOncePerSession };
}
