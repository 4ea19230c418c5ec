// Accounts for the vault round trip: mixed scripts, and notes long enough to fill several pages.
import { HOTP_VECTORS } from '../fixtures/otpVectors.js';

export const VAULT_ACCOUNTS = [
  {
    title: 'Example',
    host: 'example.test',
    login: 'jane',
    password: ' p+&%"🔑 ',
    otp: HOTP_VECTORS[0].otp,
  },
  {
    title: 'Mühle',
    host: 'mühle.test',
    login: 'инес',
    password: 'пароль',
    notes: '例'.repeat(9000),
  },
  { title: 'Notes', host: '', login: '', password: '', notes: 'مرحبا\n'.repeat(3000) },
];
