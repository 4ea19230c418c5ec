// Size and count limits. Exceeding one raises an AppError that names it.
export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export const MAX_ACCOUNT_COUNT = 10_000;
// Base64 adds a third, so a full vault's backup stays below MAX_FILE_BYTES.
export const MAX_VAULT_BYTES = 14 * MEGABYTE;
export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_FIELD_LENGTH = 4096;
export const MAX_NOTES_LENGTH = 50_000;
export const MAX_PREVIOUS_PASSWORDS = 5;

export const MAX_EVENT_COUNT = 100_000;
export const MAX_EVENTS_PER_ACCOUNT = 50;

export const MAX_CODE_LENGTH = 2048;
export const MIN_OTP_SECRET_LENGTH = 16;

export const MAX_REPLY_BYTES = 64 * KILOBYTE;
export const MAX_SITE_MESSAGE_LENGTH = 300;

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const PIN_FAILURES_BEFORE_LOCKOUT = 5;
export const MIN_PIN_ITERATIONS = 2000;
export const MAX_PIN_ITERATIONS = 210_000;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 64;

export const BACKUP_ITERATIONS = 210_000;
export const MIN_PASSPHRASE_LENGTH = 10;
export const MAX_FILE_ITERATIONS = 2_000_000;
export const MAX_SCRYPT_BYTES = 128 * MEGABYTE;

// Vault check reports passwords below this length.
export const RECOMMENDED_PASSWORD_LENGTH = 12;
