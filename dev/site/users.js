// The demo site's users, in memory and in plain text, starting with its test login.
import { DEMO_HOST } from './defaults.js';
import { verifyTotp } from './totp.js';

export const TEST_USER = {
  login: 'jane.doe',
  password: 'plum-Harbor-42-kite',
  otpSecret: 'KZQXK3DUEBSGK3LPEBVWK6JAGIYDENZB',
};

export function formatAccountCode(host) {
  const { login, password } = TEST_USER;
  return `qrauth:account?${new URLSearchParams({ host, login, password, title: 'Example' })}`;
}

export function formatOtpKeyCode(hostname) {
  const issuer = encodeURIComponent(hostname);
  return `otpauth://totp/${issuer}:${TEST_USER.login}?secret=${TEST_USER.otpSecret}&issuer=${issuer}`;
}

export const ACCOUNT_CODE = formatAccountCode(DEMO_HOST);

export function createUsers(getTime) {
  const usersByLogin = new Map([[TEST_USER.login, TEST_USER]]);

  return {
    verify({ login, password, otp }) {
      const user = usersByLogin.get(login);
      if (user?.password !== password) return false;
      // An account code cannot carry an OTP key, so the test login may omit the OTP.
      if (user === TEST_USER && !otp) return true;
      return !user.otpSecret || verifyTotp(user.otpSecret, otp, getTime());
    },

    register({ login, password = '', otpSecret = '' }) {
      if (!usersByLogin.has(login)) usersByLogin.set(login, { login, password, otpSecret });
      const user = usersByLogin.get(login);
      return user.password === password && user.otpSecret === otpSecret;
    },
  };
}
