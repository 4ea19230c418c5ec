// Clocks, app state and a timer that a test advances by hand.
const START_TIME = Date.parse('2027-01-04T09:00:00.000Z');

// Each reading advances the monotonic clock, so PIN calibration sees a slow device.
const MONOTONIC_STEP_MS = 125;

export function createFakeTime() {
  const listeners = new Set();
  const timers = new Set();
  let state = 'active';

  const clock = {
    wallTime: START_TIME,
    monotonicTime: 0,
    monotonicStepMs: MONOTONIC_STEP_MS,
    getWallTime: () => clock.wallTime,
    getMonotonicTime: () => (clock.monotonicTime += clock.monotonicStepMs),
  };

  const appState = {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener(state));
    },
  };

  const backgroundTimer = {
    // False simulates plain JavaScript timers, which stop in the background.
    runsInBackground: true,
    schedule(callback, delayMs) {
      const timer = { callback, remainingMs: delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  async function advanceTime(durationMs) {
    clock.wallTime += durationMs;
    clock.monotonicTime += durationMs;
    if (state === 'background' && !backgroundTimer.runsInBackground) return;
    for (const timer of [...timers]) {
      timer.remainingMs -= durationMs;
      if (timer.remainingMs <= 0 && timers.delete(timer)) await timer.callback();
    }
  }

  function resetProcess() {
    listeners.clear();
    timers.clear();
    state = 'active';
    clock.monotonicTime = 0;
  }

  return { clock, appState, backgroundTimer, advanceTime, resetProcess };
}
