// The life of a code in the store: created by a page, approved by a phone, redeemed by that page.
import { randomBytes, randomInt } from 'node:crypto';

export const LIFETIME_MS = { signin: 2 * 60_000, register: 60 * 60_000 };
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_ATTEMPTS_PER_LOGIN = 10;
const MAX_CONFIRM_ATTEMPTS = 3;
const ATTEMPT_WINDOW_MS = 5 * 60_000;
// Must exceed the time for which users.verify accepts one OTP.
const USED_OTP_LIFETIME_MS = 5 * 60_000;

const createToken = () => randomBytes(16).toString('hex');
// Another spelling of a login must not get further attempts, or a second use of an OTP.
const normalizeLogin = (login) => login.normalize('NFKC').trim().toLowerCase();

export function createCodes(store) {
  // True for exactly one caller per key, including among concurrent requests.
  const claimKey = async (key, lifetimeMs) => (await store.increment(key, lifetimeMs)) === 1;
  const getAttemptKeys = ({ sid, login }) => [
    `code-attempts:${sid}`,
    `login-attempts:${normalizeLogin(login)}`,
  ];

  async function createCode(kind) {
    const code = { kind, sid: createToken(), browserToken: createToken() };
    await store.set(`code:${code.sid}`, code, LIFETIME_MS[kind]);
    return code;
  }

  // Resolves to false once the post's sid or login has had too many attempts.
  async function countAttempt(post) {
    const [codeKey, loginKey] = getAttemptKeys(post);
    return (
      (await store.increment(codeKey, ATTEMPT_WINDOW_MS)) <= MAX_ATTEMPTS_PER_CODE &&
      (await store.increment(loginKey, ATTEMPT_WINDOW_MS)) <= MAX_ATTEMPTS_PER_LOGIN
    );
  }

  // An approval has a lifetime of its own, so a code approved in its last second still signs in.
  async function approveCode(code, login, needsConfirmation) {
    const confirm = needsConfirmation ? String(randomInt(10_000)).padStart(4, '0') : undefined;
    const approval = { ...code, login, confirm };
    await store.set(`approval:${code.sid}`, approval, LIFETIME_MS[code.kind]);
    return approval;
  }

  // Resolves to { status }, with the approved `login` when the status is 'signedIn'.
  async function redeemCode(sid, browserToken, typedConfirm) {
    const approval = await store.get(`approval:${sid}`);
    const code = approval ?? (await store.get(`code:${sid}`));
    if (!code || code.browserToken !== browserToken) return { status: 'expired' };
    if (!approval) return { status: 'waiting' };

    const lifetimeMs = LIFETIME_MS[code.kind];
    if (approval.confirm) {
      if (!typedConfirm) return { status: 'needsConfirm' };
      const attemptCount = await store.increment(`confirm-attempts:${sid}`, lifetimeMs);
      if (attemptCount > MAX_CONFIRM_ATTEMPTS || typedConfirm !== approval.confirm) {
        return { status: attemptCount < MAX_CONFIRM_ATTEMPTS ? 'wrongConfirm' : 'expired' };
      }
    }
    if (!(await claimKey(`redeemed:${sid}`, lifetimeMs))) return { status: 'expired' };
    return { status: 'signedIn', login: approval.login };
  }

  return {
    createCode,
    countAttempt,
    approveCode,
    redeemCode,
    getCode: (sid) => store.get(`code:${sid}`),
    getApproval: (sid) => store.get(`approval:${sid}`),
    claimCode: ({ sid, kind }) => claimKey(`used:${sid}`, LIFETIME_MS[kind]),
    releaseCode: ({ sid }) => store.delete(`used:${sid}`),
    claimOtp: ({ login, otp }) =>
      claimKey(`otp:${normalizeLogin(login)}:${otp}`, USED_OTP_LIFETIME_MS),
    resetAttempts: (post) => Promise.all(getAttemptKeys(post).map((key) => store.delete(key))),
  };
}
