// The rules of the export form: a long enough passphrase, entered twice.
import * as v from 'valibot';

import { MIN_PASSPHRASE_LENGTH } from '../../constants/limits.js';
import { validateValues } from '../validation.js';

const text = v.pipe(v.string(), v.normalize('NFC'));
const formSchema = v.pipe(
  v.object({
    passphrase: v.pipe(text, v.minLength(MIN_PASSPHRASE_LENGTH, 'passphraseTooShort')),
    repeatedPassphrase: text,
  }),
  v.forward(
    v.check((values) => values.passphrase === values.repeatedPassphrase, 'passphraseMismatch'),
    ['repeatedPassphrase'],
  ),
);

export const validatePassphraseForm = (values) => validateValues(formSchema, values);
