// English, the language that the others are translated from.
import accounts from './accounts.js';
import common from './common.js';
import errors from './errors.js';
import inputErrors from './inputErrors.js';
import lock from './lock.js';
import signIn from './signIn.js';

export default {
  ...common,
  ...lock,
  ...accounts,
  ...signIn,
  errors: { ...errors, ...inputErrors },
};
