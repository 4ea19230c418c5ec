// The one shared tick. It runs on each whole second while the vault is on screen and has listeners.
import { SECOND_MS } from '../constants/timings.js';
import { createObservable } from './observable.js';
import { getUnixSeconds } from './time.js';

export function createTicker({ lock, clock }) {
  const ticks = createObservable({ tickCount: 0 });
  let listenerCount = 0;
  let timer = null;

  function emitTick() {
    timer = setTimeout(emitTick, SECOND_MS - (clock.getWallTime() % SECOND_MS));
    ticks.setState({ tickCount: ticks.getState().tickCount + 1 });
  }

  function updateTimer() {
    const { status, isInBackground } = lock.getState();
    const shouldRun = listenerCount > 0 && status === 'unlocked' && !isInBackground;
    if (shouldRun && timer === null) emitTick();
    if (!shouldRun && timer !== null) {
      clearTimeout(timer);
      timer = null;
    }
  }

  function subscribe(listener) {
    listenerCount += 1;
    updateTimer();
    const unsubscribe = ticks.subscribe(listener);
    return () => {
      unsubscribe();
      listenerCount -= 1;
      updateTimer();
    };
  }

  lock.subscribe(updateTimer);

  return { getState: ticks.getState, subscribe, getUnixSeconds: () => getUnixSeconds(clock) };
}
