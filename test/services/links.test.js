// The links adapter over React Native's Linking, and the hook that keeps links from the router.
import { getLinkingConfig } from 'expo-router/build/getLinkingConfig';
import { Linking } from 'react-native';

import * as nativeIntent from '../../app/+native-intent.js';
import { links } from '../../services/links.js';
import { flushPromises } from './native/lifecycle.js';

const ROUTE_LINK = 'qrauth://export?password=100%2525+a';

// On iOS the router reads the launch link through this synchronous call.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => 'qrauth://export',
}));

const handlers = new Set();
const openLink = (url) => Promise.all([...handlers].map((handler) => handler({ url })));

beforeEach(() => {
  handlers.clear();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});

describe('the adapter', () => {
  test('passes a link on undecoded until the listener unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = links.subscribe(listener);
    await openLink(ROUTE_LINK);
    unsubscribe();
    await openLink('otpauth://totp/late');

    expect(listener.mock.calls).toEqual([[ROUTE_LINK]]);
  });

  test('delivers each launch link once, however often the app subscribes', async () => {
    const listener = jest.fn();
    for (const url of ['qrauth:first', 'qrauth:first', 'qrauth:second']) {
      Linking.getInitialURL.mockResolvedValue(url);
      links.subscribe(listener);
      await flushPromises();
    }

    expect(listener.mock.calls).toEqual([['qrauth:first'], ['qrauth:second']]);
  });
});

describe('the router', () => {
  function createRouterLinking() {
    const context = Object.assign(() => nativeIntent, { keys: () => ['./+native-intent.js'] });
    const routes = { route: '', children: [] };
    return getLinkingConfig(routes, context, () => ({ segments: [] }), {});
  }

  test('starts at Accounts whatever route the launch link names', async () => {
    Linking.getInitialURL.mockResolvedValue(ROUTE_LINK);

    expect(await createRouterLinking().getInitialURL()).toBe('/');
  });

  test('does not navigate for a link that arrives later', async () => {
    const navigate = jest.fn();
    createRouterLinking().subscribe(navigate);
    await openLink(ROUTE_LINK);

    expect(handlers.size).toBe(1);
    expect(navigate).not.toHaveBeenCalled();
  });
});
