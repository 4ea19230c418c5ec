// English, the language that the others are translated from.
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
