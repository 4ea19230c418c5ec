// Stand-in for links that open the app: a window message `{ link }` from the demo page or a test.
import { LOOPBACK_HOSTS } from '../site/defaults.js';

export const links = {
  subscribe(listener) {
    function handleMessage({ data, origin }) {
      if (typeof data?.link !== 'string') return;
      if (LOOPBACK_HOSTS.includes(new URL(origin).hostname)) listener(data.link);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  },
};
