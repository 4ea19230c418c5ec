// The app's copy of the demo page's switches, kept current by the demo server's event stream.
import { createObservable } from '../../../core/observable.js';
import { DEFAULT_SWITCHES } from '../../site/defaults.js';
import { deleteBrowserStore } from './browserStore.js';

// A browser test starts a demo server of its own and sets globalThis.demoOrigin to it.
export const DEMO_ORIGIN = globalThis.demoOrigin ?? process.env.EXPO_PUBLIC_DEMO_ORIGIN;

export const switches = createObservable(DEFAULT_SWITCHES);

// Resolves when the server's values have replaced the defaults.
export const switchesLoaded = new Promise((resolve) => switches.subscribe(resolve));

// The keystore is kept, because iOS keychain items outlive an uninstall.
async function reinstallApp() {
  await deleteBrowserStore('files');
  localStorage.clear();
  location.replace('/');
}

export function connectSwitches() {
  const events = new EventSource(`${DEMO_ORIGIN}/demo/events`);
  events.addEventListener('switches', (event) => {
    switches.setState(JSON.parse(event.data));
    // Browser tests wait for this attribute to know that a change has arrived.
    document.documentElement.dataset.switchesRevision = event.lastEventId;
  });
  events.addEventListener('reinstall', reinstallApp);
}
