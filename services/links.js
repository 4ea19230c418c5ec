// The links that open the app: the one that launched it, and any that arrive while it runs.
import * as Linking from 'expo-linking';

/** Returns a function that unsubscribes. */
function subscribe(listener) {
  Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export const links = { subscribe };
