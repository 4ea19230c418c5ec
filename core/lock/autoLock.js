// Decides when time in the background locks the vault.
import { MINUTE_MS, SECOND_MS, SYSTEM_UI_GRACE_PERIOD_MS } from '../../constants/timings.js';

// Network time corrects the wall clock by less than this.
const CLOCK_DRIFT_TOLERANCE_MS = 2 * SECOND_MS;

export function createAutoLock({ settings, clock, onLock }) {
  let systemUiCount = 0;
  let backgroundStart = null;

  function recordBackgroundStart() {
    const settingMs = settings.getState().autoLockMinutes * MINUTE_MS;
    const limitMs = Math.max(settingMs, systemUiCount > 0 ? SYSTEM_UI_GRACE_PERIOD_MS : 0);
    backgroundStart = {
      limitMs,
      wallTime: clock.getWallTime(),
      monotonicTime: clock.getMonotonicTime(),
    };
    if (limitMs === 0) onLock();
  }

  // The monotonic clock can stop while the device sleeps, and the wall clock can be changed.
  function checkBackgroundDuration() {
    const wallMs = clock.getWallTime() - backgroundStart.wallTime;
    const monotonicMs = clock.getMonotonicTime() - backgroundStart.monotonicTime;
    const isClockSetBack = wallMs < Math.max(0, monotonicMs - CLOCK_DRIFT_TOLERANCE_MS);
    const hasExpired = Math.max(wallMs, monotonicMs) >= backgroundStart.limitMs;
    backgroundStart = null;
    if (isClockSetBack || hasExpired) onLock();
  }

  function handleAppState(state) {
    if (state === 'background' && !backgroundStart) recordBackgroundStart();
    if (state === 'active' && backgroundStart) checkBackgroundDuration();
  }

  /** Wraps a picker, prompt or share sheet, which Android reports as the app leaving. */
  async function runWithGracePeriod(showSystemUi) {
    systemUiCount += 1;
    try {
      return await showSystemUi();
    } finally {
      systemUiCount -= 1;
    }
  }

  return { handleAppState, runWithGracePeriod };
}
