// Every operation that writes. `prepare` runs without faults, and `run` is the part that is swept.
import { parseScannedCode } from '../../../core/codes/parse.js';
import { TEST_PIN } from '../../support/createTestCore.js';
import { TOTP } from '../../support/sampleData.js';
import { buildFields, getAccountId, importAccounts, LONG_NOTES, signIn } from './sampleVault.js';

export const NEW_PIN = '13579';
export const REGISTRATION = {
  code: parseScannedCode('qrauth:register?url=https://example.test/join&sid=r1&need=password,otp'),
  fields: { title: 'New', login: 'newcomer', password: 'generated', otpSecret: TOTP.secret },
};

const IMPORTED = ['dee', 'eve', 'flo'].map((login) => buildFields(login, { notes: LONG_NOTES }));

export const OPERATIONS = [
  { name: 'add', run: ({ core }) => core.accounts.createAccount(buildFields('dee')) },
  {
    name: 'edit',
    run: ({ core }) => core.accounts.updateAccount(getAccountId(core, 'ann'), { password: 'new' }),
  },
  { name: 'delete', run: ({ core }) => core.accounts.deleteAccount(getAccountId(core, 'ann')) },
  { name: 'import', run: (app) => importAccounts(app, IMPORTED, 'merge') },
  { name: 'replace all', run: (app) => importAccounts(app, IMPORTED, 'replace') },
  { name: 'HOTP step', run: ({ core }) => core.accounts.takeOtpCode(getAccountId(core, 'hotp')) },
  {
    name: 'sign-in',
    async run({ core }) {
      if (!(await signIn(core, 'ann')).isLogged) throw new Error('The event was not stored');
    },
  },
  {
    name: 'refused registration',
    run({ core, device }) {
      device.services.siteClient.enqueueResponse({ status: 500 });
      return core.register.send(REGISTRATION);
    },
  },
  { name: 'change PIN', run: ({ core }) => core.lock.changePin(TEST_PIN, NEW_PIN) },
  { name: 'fingerprint on', run: ({ core }) => core.lock.enableBiometrics('prompt') },
  {
    name: 'fingerprint off',
    prepare: ({ core }) => core.lock.enableBiometrics('prompt'),
    run: ({ core }) => core.lock.disableBiometrics(),
  },
  { name: 'change setting', run: ({ core }) => core.settings.update({ autoLockMinutes: 5 }) },
];
