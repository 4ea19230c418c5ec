// The background timer in a build that has its native module.
import './native/install.js';

import { Platform } from 'react-native';

import { backgroundTimer } from '../../services/index.js';
import { advanceNativeTime, flushPromises, setAppState } from './native/lifecycle.js';
import { phone } from './native/phone.js';

const callback = jest.fn();

beforeEach(() => callback.mockReset());

async function expectSingleCallAfter(durationMs) {
  await advanceNativeTime(durationMs - 1);
  expect(callback).not.toHaveBeenCalled();
  await advanceNativeTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
  await advanceNativeTime(600_000);
  expect(callback).toHaveBeenCalledTimes(1);
}

test('fires on time in the foreground', async () => {
  backgroundTimer.schedule(callback, 60_000);
  await expectSingleCallAfter(60_000);
});

test('fires on time in the background', async () => {
  backgroundTimer.schedule(callback, 30_000);
  await advanceNativeTime(10_000);
  setAppState('background');
  await expectSingleCallAfter(20_000);
});

test('fires early only where the system would suspend the app first', async () => {
  backgroundTimer.schedule(callback, 60_000);
  setAppState('background');
  await expectSingleCallAfter(Platform.select({ ios: 25_000, android: 60_000 }));
});

test('a timer scheduled in the background also fires before suspension', async () => {
  setAppState('background');
  backgroundTimer.schedule(callback, 60_000);
  await expectSingleCallAfter(Platform.select({ ios: 25_000, android: 60_000 }));
});

test('returning to the foreground restores the full delay', async () => {
  backgroundTimer.schedule(callback, 60_000);
  setAppState('background');
  await advanceNativeTime(10_000);
  setAppState('active');
  await expectSingleCallAfter(50_000);
});

test('a cancelled timer never fires', async () => {
  const cancelTimer = backgroundTimer.schedule(callback, 30_000);
  setAppState('background');
  cancelTimer();
  await advanceNativeTime(60_000);
  expect(callback).not.toHaveBeenCalled();
});

test("background execution lasts until the callback's promise settles", async () => {
  let resolveCallback;
  backgroundTimer.schedule(() => new Promise((resolve) => (resolveCallback = resolve)), 1000);
  await advanceNativeTime(1000);
  expect(phone.hasBackgroundExecution).toBe(true);

  resolveCallback();
  await flushPromises();
  expect(phone.hasBackgroundExecution).toBe(false);
});

test("cancelling one timer twice leaves another's background execution", () => {
  const cancelFirstTimer = backgroundTimer.schedule(callback, 1000);
  const cancelSecondTimer = backgroundTimer.schedule(callback, 1000);
  cancelFirstTimer();
  cancelFirstTimer();
  expect(phone.hasBackgroundExecution).toBe(true);

  cancelSecondTimer();
  expect(phone.hasBackgroundExecution).toBe(false);
});
