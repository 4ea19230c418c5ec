// Simplified Chinese, model-made. Terms: vault 保险库, account 账户, login 用户名, host 域名,
// passphrase 密码短语, one-time code 动态验证码, two-factor key 两步验证密钥, backup 备份.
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
