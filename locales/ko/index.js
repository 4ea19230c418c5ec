// Korean, model-made. Terms: vault 보관함, account 계정, login 아이디, host 호스트,
// passphrase 암호 문구, one-time code 일회용 코드, two-factor key 2단계 인증 키, backup 백업.
// No particle that depends on the preceding sound (은/는, 이/가, 을/를) may follow a placeholder.
import accounts from './accounts.js';
import backup from './backup.js';
import common from './common.js';
import errors from './errors.js';
import importers from './importers.js';
import inputErrors from './inputErrors.js';
import lock from './lock.js';
import settings from './settings.js';
import signIn from './signIn.js';

export default {
  ...common,
  ...lock,
  ...accounts,
  ...signIn,
  ...backup,
  ...settings,
  importSources: importers.importSources,
  errors: { ...errors, ...inputErrors, ...importers.errors },
};
