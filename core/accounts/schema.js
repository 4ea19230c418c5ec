// The one definition of a stored account. Account edit adds its stricter rules in form.js.
import * as v from 'valibot';

import { MAX_FIELD_LENGTH, MAX_NOTES_LENGTH } from '../../constants/limits.js';
import { AppError } from '../errors.js';

const text = v.pipe(v.string(), v.maxLength(MAX_FIELD_LENGTH));
const nonNegativeInteger = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const timestamp = v.pipe(
  text,
  v.check((value) => !Number.isNaN(Date.parse(value))),
);

const otpSchema = v.object({
  type: v.picklist(['totp', 'hotp', 'steam']),
  secret: v.pipe(text, v.regex(/^[A-Z2-7]{2,}$/)),
  digits: v.picklist([5, 6, 7, 8]),
  period: v.pipe(nonNegativeInteger, v.minValue(1)),
  algorithm: v.picklist(['SHA1', 'SHA256', 'SHA512']),
  counter: nonNegativeInteger,
});

const accountSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  title: v.optional(text, ''),
  host: v.optional(text, ''),
  loginUrl: v.nullish(text, null),
  login: v.optional(text, ''),
  password: v.optional(text, ''),
  notes: v.optional(v.pipe(v.string(), v.maxLength(MAX_NOTES_LENGTH)), ''),
  otp: v.nullish(otpSchema, null),
  createdAt: timestamp,
  updatedAt: timestamp,
  lastUsedAt: v.nullish(timestamp, null),
  status: v.optional(v.picklist(['active', 'pending']), 'active'),
  otherHosts: v.optional(v.array(text)),
  endpoint: v.optional(text),
  group: v.optional(text),
  favourite: v.optional(v.boolean()),
  previousPasswords: v.optional(v.array(v.object({ password: text, replacedAt: timestamp }))),
  registration: v.optional(
    v.object({ url: text, sid: text, need: v.array(v.picklist(['password', 'otp'])) }),
  ),
});

/** Returns a complete account without unknown fields, or throws an AppError that names the field. */
export function parseAccount(candidate) {
  const result = v.safeParse(accountSchema, candidate, { abortEarly: true });
  if (result.success) return result.output;

  // An issue holds the rejected value, which may be a secret, so only its path is passed on.
  const [issue] = result.issues;
  const field = issue.path?.[0].key;
  if (issue.type === 'max_length') {
    throw new AppError('fieldTooLong', { field, limit: issue.requirement });
  }
  throw new AppError('invalidAccount', { field });
}
