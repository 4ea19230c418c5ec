// The rules of the Register form.
import * as v from 'valibot';

import { MAX_FIELD_LENGTH } from '../../constants/limits.js';
import { validateValues } from '../validation.js';

const text = v.pipe(v.string(), v.trim(), v.maxLength(MAX_FIELD_LENGTH, 'valueTooLong'));
const formSchema = v.object({ title: text, login: v.pipe(text, v.nonEmpty('loginRequired')) });

export const validateRegisterForm = (values) => validateValues(formSchema, values);
