// The English message that the app shows for an error.
import { createTranslator } from '../../locales/index.js';
import { describeError } from '../../utils/describeError.js';

const { t } = createTranslator();

export function getErrorMessage({ code, params }) {
  return describeError(t, { code, params });
}
