// Durations, in milliseconds unless the name gives another unit.
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export const PIN_DERIVATION_TARGET_MS = 250;
export const INITIAL_LOCKOUT_MS = 30 * SECOND_MS;
export const MAX_LOCKOUT_MS = 15 * MINUTE_MS;

export const AUTO_LOCK_MINUTES_OPTIONS = [0, 1, 5, 15];
export const SYSTEM_UI_GRACE_PERIOD_MS = 2 * MINUTE_MS;

// Long computations yield to the event loop after this much uninterrupted work.
export const TIME_SLICE_MS = 40;
// Each yield costs up to a frame, so work behind a progress bar takes longer slices.
export const PROGRESS_SLICE_MS = 80;

export const CLIPBOARD_SECONDS_OPTIONS = [10, 20, 30, 60, 120];
export const PIN_PRACTICE_INTERVAL_MS = 14 * DAY_MS;
export const MAX_CLOCK_SKEW_MS = 30 * SECOND_MS;

export const TOAST_DURATION_MS = 4 * SECOND_MS;
export const NEXT_CODE_PREVIEW_SECONDS = 7;
