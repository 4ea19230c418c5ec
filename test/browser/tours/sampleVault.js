// A small vault with one account of each kind.
import { HOTP, TOTP } from '../../support/sampleData.js';
import { TEST_ACCOUNT } from '../support/seedVault.js';

export const SAMPLE_VAULT = {
  accounts: [
    {
      ...TEST_ACCOUNT,
      favourite: true,
      group: 'Work',
      notes: 'Recovery codes are in the desk drawer.',
      previousPasswords: [{ password: 'earlier-7', replacedAt: '2026-11-02T10:00:00.000Z' }],
    },
    {
      title: 'Fernhill Bank',
      host: 'bank.fernhill.test',
      login: '40221873',
      password: 'tulip-88',
      group: 'Money',
    },
    {
      title: 'Harbour Mail',
      host: 'harbour.test',
      login: 'jane@harbour.test',
      password: 'used in two places',
      otp: TOTP,
    },
    { title: 'Kiln Books', host: 'kilnbooks.test', login: 'janed', password: 'used in two places' },
    { title: 'Office VPN', host: 'Office VPN', login: 'j.doe', otp: HOTP, group: 'Work' },
    {
      title: 'Trailhead',
      host: 'trailhead.test',
      login: 'jane',
      password: 'not yet confirmed',
      status: 'pending',
    },
    { title: 'Zephyr', host: 'Zephyr', login: 'jane', otp: { ...TOTP, digits: 8 } },
  ],
};
