// The links that open the app: the one that launched it, and any that arrive while it runs.
import * as Linking from 'expo-linking';

// getInitialURL keeps returning the launch link, and the app subscribes again after a crash.
let deliveredInitialUrl = null;

async function deliverInitialUrl(listener) {
  const url = await Linking.getInitialURL();
  if (!url || url === deliveredInitialUrl) return;
  deliveredInitialUrl = url;
  listener(url);
}

/** Returns a function that unsubscribes. */
function subscribe(listener) {
  deliverInitialUrl(listener);
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export const links = { subscribe };
