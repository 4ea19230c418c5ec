// Spanish, model-made. Terms: vault bóveda, account cuenta, login usuario, host dominio,
// passphrase frase secreta, one-time code código de un solo uso, two-factor key clave 2FA,
// backup copia (de seguridad). It is region-neutral and addresses the user as tú.
import accounts from './accounts.js';
import backup from './backup.js';
import common from './common.js';
import errors from './errors.js';
import importers from './importers.js';
import inputErrors from './inputErrors.js';
import lock from './lock.js';
import settings from './settings.js';
import signIn from './signIn.js';

/**
 * Adds a `_many` form equal to each `_other` form. Spanish selects `many` for exact millions only,
 * and i18next has no fallback from one plural category to another.
 */
function addManyForms(texts) {
  const completedTexts = {};
  for (const [key, value] of Object.entries(texts)) {
    completedTexts[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) completedTexts[key.replace(/_other$/, '_many')] = value;
  }
  return completedTexts;
}

export default addManyForms({
  ...common,
  ...lock,
  ...accounts,
  ...signIn,
  ...backup,
  ...settings,
  importSources: importers.importSources,
  errors: { ...errors, ...inputErrors, ...importers.errors },
});
