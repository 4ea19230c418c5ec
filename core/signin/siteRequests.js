// What sign-in and registration share: the HTTP rule, the connection hint and the post itself.
import { AppError } from '../errors.js';
import { classifyResponse, createOutcome } from './outcome.js';

export function createSiteRequests({ services, settings }) {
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

  /** Resolves to an outcome. `buildBody` is not called when nothing is tried. */
  async function post(target, buildBody, { ignoreOffline }) {
    const offlineOutcome = ignoreOffline ? null : await detectOffline();
    if (offlineOutcome) return offlineOutcome;
    const body = await buildBody();
    try {
      return classifyResponse(await siteClient.post(target.url, body), clock.getWallTime());
    } catch (error) {
      return createOutcome('network_error', error.code === 'timeout' ? 'timeout' : 'unreachable');
    }
  }

  /** A call for a session that already has a request in flight shares that request. */
  function runOncePerSession({ url, sid }, sendRequest) {
    const key = `${url}\n${sid}`;
    if (!requestsInFlight.has(key)) {
      requestsInFlight.set(
        key,
        sendRequest().finally(() => requestsInFlight.delete(key)),
      );
    }
    return requestsInFlight.get(key);
  }

  return { getHttpPolicy, assertHttpAllowed, detectOffline, post, runOncePerSession };
}
