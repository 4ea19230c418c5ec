// Japanese, model-made. Terms: vault 保管庫, account アカウント, login ログインID,
// host ホスト, passphrase パスフレーズ, one-time code ワンタイムコード,
// two-factor key 2段階認証キー, backup バックアップ.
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
