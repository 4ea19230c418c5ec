// The adapters that wrap a single system call.
import './native/install.js';

import { Linking } from 'react-native';

import {
  appState,
  clipboard,
  clock,
  network,
  random,
  systemSettings,
  wakeLock,
} from '../../services/index.js';
import { setAppState } from './native/lifecycle.js';
import { phone } from './native/phone.js';

describe('appState', () => {
  test('notifies a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = appState.subscribe(listener);
    setAppState('background');
    unsubscribe();
    setAppState('active');
    expect(listener.mock.calls).toEqual([['background']]);
  });

  test.each(['unknown', null])('reports the launch state %s as inactive', (state) => {
    setAppState(state);
    expect(appState.getState()).toBe('inactive');
  });
});

describe('clipboard', () => {
  test('reads back the text that was set', async () => {
    await clipboard.setText('secret');
    expect(await clipboard.getText()).toBe('secret');
  });

  test('clear empties the clipboard', async () => {
    await clipboard.setText('secret');
    await clipboard.clear();
    expect(phone.clipboardText).toBe('');
  });
});

describe('clock', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('setting the system time moves only the wall clock', () => {
    const monotonicTime = clock.getMonotonicTime();
    jest.setSystemTime(1000);
    expect([clock.getWallTime(), clock.getMonotonicTime()]).toEqual([1000, monotonicTime]);
  });
});

describe('network', () => {
  test('a LAN without Internet access counts as connected', async () => {
    phone.networkState = { isConnected: true, isInternetReachable: false };
    expect(await network.isConnected()).toBe(true);
  });

  test('airplane mode counts as disconnected', async () => {
    phone.networkState = { isConnected: false, isInternetReachable: false };
    expect(await network.isConnected()).toBe(false);
  });
});

describe('random', () => {
  test('returns new bytes of the requested length', () => {
    const bytes = random.getBytes(32);
    expect(bytes).toHaveLength(32);
    expect(random.getBytes(32)).not.toEqual(bytes);
  });

  test('does not use Math.random in a development build', () => {
    const mathRandom = jest.spyOn(Math, 'random');
    random.getBytes(32);
    expect(mathRandom).not.toHaveBeenCalled();
    mathRandom.mockRestore();
  });
});

test("systemSettings opens the app's settings page", async () => {
  await systemSettings.open();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('wakeLock keeps the screen on until it is released', async () => {
  await wakeLock.acquire();
  expect(phone.keepAwakeTags.size).toBe(1);
  await wakeLock.release();
  expect(phone.keepAwakeTags.size).toBe(0);
});
