// The PIN lockout. It runs on the monotonic clock, and a restart begins an unfinished lockout again.
import { PIN_FAILURES_BEFORE_LOCKOUT } from '../../constants/limits.js';
import { INITIAL_LOCKOUT_MS, MAX_LOCKOUT_MS, SECOND_MS } from '../../constants/timings.js';
import { didSucceed } from '../async.js';
import { AppError } from '../errors.js';
import { createAttemptTokens } from './attemptTokens.js';

function getLockoutMs(failureCount) {
  const doublings = failureCount - PIN_FAILURES_BEFORE_LOCKOUT;
  return doublings < 0 ? 0 : Math.min(MAX_LOCKOUT_MS, INITIAL_LOCKOUT_MS * 2 ** doublings);
}

export function createAttempts({ settings, fileStorage, clock }) {
  const tokens = createAttemptTokens(fileStorage);
  let failureCount = 0;
  let lockoutStart = 0;
  let lockoutMs = 0;

  function getLockoutSeconds() {
    if (lockoutMs === 0) return 0;
    const remainingMs = lockoutStart + lockoutMs - clock.getMonotonicTime();
    return Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  }

  function assertNotLockedOut() {
    const seconds = getLockoutSeconds();
    if (seconds > 0) throw new AppError('lockedOut', { seconds });
  }

  async function load() {
    const { failedAttempts, lockoutUntil } = settings.getState();
    const consumedCount = await tokens.countConsumed();
    failureCount = failedAttempts + consumedCount;
    lockoutStart = clock.getMonotonicTime();
    lockoutMs = lockoutUntil || consumedCount > 0 ? getLockoutMs(failureCount) : 0;
  }

  async function saveFailureCount(failedAttempts) {
    const durationMs = getLockoutMs(failedAttempts);
    const lockoutUntil =
      durationMs > 0 ? new Date(clock.getWallTime() + durationMs).toISOString() : null;
    await settings.update({ failedAttempts, lockoutUntil });
    await didSucceed(tokens.restoreTokens());
  }

  async function countAttempt() {
    const isRemembered =
      (await didSucceed(saveFailureCount(failureCount + 1))) || (await tokens.consumeToken());
    if (!isRemembered) {
      // A restart would forget this attempt, so it is allowed only at the slowest rate.
      lockoutMs = MAX_LOCKOUT_MS;
      assertNotLockedOut();
    }
    failureCount += 1;
  }

  async function reset() {
    failureCount = 0;
    lockoutMs = 0;
    // A full disk may still accept empty files, and a correct PIN must not use up the tokens.
    if (!(await didSucceed(saveFailureCount(0)))) await didSucceed(tokens.restoreTokens());
  }

  /** Counts an attempt, then resolves to the result of `checkPin`, where null means a wrong PIN. */
  async function runAttempt(checkPin) {
    assertNotLockedOut();
    await countAttempt();
    const result = await checkPin();
    if (result !== null) {
      await reset();
      return result;
    }
    lockoutStart = clock.getMonotonicTime();
    lockoutMs = getLockoutMs(failureCount);
    assertNotLockedOut();
    throw new AppError('wrongPin', { count: PIN_FAILURES_BEFORE_LOCKOUT - failureCount });
  }

  /** Records that the lockout was served, so that the next start does not impose it again. */
  async function clearServedLockout() {
    const isServed = lockoutMs > 0 && getLockoutSeconds() === 0;
    if (isServed && settings.getState().lockoutUntil) {
      await didSucceed(settings.update({ lockoutUntil: null }));
    }
  }

  return { load, getLockoutSeconds, runAttempt, reset, clearServedLockout };
}
