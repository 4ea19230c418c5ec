// Mocks of AppState and of react-native-background-timer's native module, which has its own clock.
import { AppState, DeviceEventEmitter } from 'react-native';

import { phone } from './phone.js';

export function addAppStateListener(eventName, listener) {
  if (eventName === 'change') phone.appStateListeners.add(listener);
  return { remove: () => phone.appStateListeners.delete(listener) };
}

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...phone.appStateListeners]) listener(state);
}

export const RNBackgroundTimer = {
  addListener() {},
  removeListeners() {},
  start() {
    phone.hasBackgroundExecution = true;
  },
  stop() {
    phone.hasBackgroundExecution = false;
  },
  // The native module cannot cancel a timer; the library ignores a cleared timer's event.
  setTimeout(timerId, delayMs) {
    phone.nativeTimers.push({ timerId, dueTimeMs: phone.uptimeMs + delayMs });
  },
};

/** Fires the native timers that fall due. JavaScript timers do not advance, as in the background. */
export async function advanceNativeTime(durationMs) {
  phone.uptimeMs += durationMs;
  const isDue = ({ dueTimeMs }) => dueTimeMs <= phone.uptimeMs;
  const dueTimers = phone.nativeTimers.filter(isDue);
  phone.nativeTimers = phone.nativeTimers.filter((timer) => !isDue(timer));
  for (const { timerId } of dueTimers) DeviceEventEmitter.emit('backgroundTimer.timeout', timerId);
  await flushPromises();
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
