// Invites a fingerprint user to practise the PIN when it has not been typed for 14 days.
import { PIN_PRACTICE_INTERVAL_MS } from '../../constants/timings.js';
import { getIsoTimestamp } from '../time.js';

export function createPinReminder({ settings, clock }) {
  function isDue() {
    const { biometricEnabled, pinPromptedAt } = settings.getState();
    const elapsedMs = Math.abs(clock.getWallTime() - Date.parse(pinPromptedAt));
    return biometricEnabled && (!pinPromptedAt || elapsedMs >= PIN_PRACTICE_INTERVAL_MS);
  }

  function postpone() {
    return settings.update({ pinPromptedAt: getIsoTimestamp(clock) });
  }

  return { isDue, postpone };
}
