// The fetch that the real site client is handed: example.test resolves to the demo server.
import { DEMO_HOST, LOOPBACK_HOSTS } from '../site/defaults.js';
import { DEMO_ORIGIN, switches } from './support/switches.js';

export async function demoFetch(url, options) {
  if (switches.getState().airplaneMode) throw new TypeError('Airplane mode is on.');

  const { origin, hostname, pathname, search } = new URL(url);
  if (hostname === DEMO_HOST || hostname === `www.${DEMO_HOST}`) {
    return fetch(`${DEMO_ORIGIN}${pathname}${search}`, options);
  }
  const isPublicSite = origin === process.env.EXPO_PUBLIC_SITE_ORIGIN;
  if (isPublicSite || LOOPBACK_HOSTS.includes(hostname)) return fetch(url, options);
  throw new TypeError('The development entry reaches only the demo site and loopback hosts.');
}
