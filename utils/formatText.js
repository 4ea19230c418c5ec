// Display forms of codes, durations and account names.

/** Splits a numeric code in two groups: 492 039. */
export function formatOtpCode(code) {
  if (code.length < 6) return code;
  const middle = Math.floor(code.length / 2);
  return `${code.slice(0, middle)} ${code.slice(middle)}`;
}

export function formatCountdown(totalSeconds) {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function getAccountName(t, { title, host, login }) {
  return title || host || login || t('accounts.untitled');
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** The host and the login, for the line beneath the name. What the name already says is left out. */
export function getAccountDetails({ title, host, login }) {
  return joinDetails(title && host !== title && host, login);
}
