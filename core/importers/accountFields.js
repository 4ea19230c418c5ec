// Validates account fields that have no id yet, and perhaps no dates.
import { parseAccount } from '../accounts/schema.js';

const PLACEHOLDER_ID = '00000000-0000-4000-8000-000000000000';
const PLACEHOLDER_DATE = '1970-01-01T00:00:00.000Z';

/** Returns the complete fields without `id` and without any date that `fields` lacks. */
export function parseAccountFields(fields) {
  const { id, createdAt, updatedAt, ...account } = parseAccount({
    createdAt: PLACEHOLDER_DATE,
    updatedAt: PLACEHOLDER_DATE,
    ...fields,
    id: PLACEHOLDER_ID,
  });
  if ('createdAt' in fields) account.createdAt = createdAt;
  if ('updatedAt' in fields) account.updatedAt = updatedAt;
  return account;
}
