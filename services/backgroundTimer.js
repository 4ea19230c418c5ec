// A one-shot timer that also fires while the app is in the background.
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { SECOND_MS } from '../constants/timings.js';
import { appState } from './appState.js';

// iOS suspends an app about 30 s after it enters the background.
const IOS_BACKGROUND_LIMIT_MS = 25 * SECOND_MS;

// Expo Go lacks the library's native module, without which importing it throws on iOS.
const FOREGROUND_TIMERS = {
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timerId) => clearTimeout(timerId),
  start() {},
  stop() {},
};
const timers = isRunningInExpoGo()
  ? FOREGROUND_TIMERS
  : require('react-native-background-timer').default;

// From start() to stop(), the library holds one partial wake lock (Android) or background task
// (iOS), which all pending timers share.
let holderCount = 0;

function acquireBackgroundExecution() {
  holderCount += 1;
  if (holderCount === 1) timers.start();
}

function releaseBackgroundExecution() {
  holderCount -= 1;
  if (holderCount === 0) timers.stop();
}

/**
 * Calls `callback` once after `delayMs`, or earlier if iOS is about to suspend the app. The process
 * keeps running until the promise that `callback` returns has settled. Returns a cancel function.
 */
function schedule(callback, delayMs) {
  let isPending = true;
  let suspensionTimerId;

  acquireBackgroundExecution();
  const timerId = timers.setTimeout(runCallback, delayMs);
  const unsubscribe = appState.subscribe(resetSuspensionTimer);
  resetSuspensionTimer(appState.getState());

  function resetSuspensionTimer(state) {
    timers.clearTimeout(suspensionTimerId);
    if (Platform.OS === 'ios' && state === 'background') {
      suspensionTimerId = timers.setTimeout(runCallback, IOS_BACKGROUND_LIMIT_MS);
    }
  }

  function clearTimers() {
    isPending = false;
    timers.clearTimeout(timerId);
    timers.clearTimeout(suspensionTimerId);
    unsubscribe();
  }

  async function runCallback() {
    clearTimers();
    try {
      await callback();
    } finally {
      releaseBackgroundExecution();
    }
  }

  return function cancelTimer() {
    if (!isPending) return;
    clearTimers();
    releaseBackgroundExecution();
  };
}

export const backgroundTimer = { schedule };
