// Copies text, and clears a copied secret on a timer, on return to the app or at the next start.
import { SECOND_MS } from '../../constants/timings.js';
import { didSucceed } from '../async.js';

export function createClipboard({ services, settings }) {
  const { clipboard, backgroundTimer, clock } = services;
  let pendingClear = null;

  function saveDeadline(deadline) {
    const clipboardClearAt = deadline && new Date(deadline).toISOString();
    return didSucceed(settings.update({ clipboardClearAt }));
  }

  async function cancelPendingClear() {
    if (!pendingClear) return;
    pendingClear.cancelTimer();
    pendingClear = null;
    await saveDeadline(null);
  }

  // The content is not compared first: iOS prompts on a read, and Android denies it in the background.
  async function clearSecret() {
    const startedClear = pendingClear;
    const isCleared = await didSucceed(clipboard.clear());
    if (isCleared && pendingClear === startedClear) await cancelPendingClear();
  }

  function scheduleClear(deadline) {
    pendingClear?.cancelTimer();
    const remainingMs = deadline - clock.getWallTime();
    // More time remains than the setting allows only if the clock or the setting was turned back.
    const isPlausible = remainingMs <= settings.getState().clipboardClearSec * SECOND_MS;
    const delayMs = isPlausible ? Math.max(0, remainingMs) : 0;
    pendingClear = { deadline, cancelTimer: backgroundTimer.schedule(clearSecret, delayMs) };
  }

  async function copySecret(text) {
    await clipboard.setText(text);
    const deadline = clock.getWallTime() + settings.getState().clipboardClearSec * SECOND_MS;
    scheduleClear(deadline);
    await saveDeadline(deadline);
  }

  async function copyText(text) {
    await clipboard.setText(text);
    await cancelPendingClear();
  }

  /** Call at start and on return to the foreground, when the timer may have been stopped. */
  function resumePendingClear() {
    const deadline = pendingClear?.deadline ?? Date.parse(settings.getState().clipboardClearAt);
    if (deadline) scheduleClear(deadline);
  }

  return { copySecret, copyText, resumePendingClear };
}
