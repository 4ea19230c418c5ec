// Runs a valibot schema whose messages are error codes over a form's values.
import * as v from 'valibot';

/** Returns `{ fields }`, or `{ errors: { [name]: { code, params } } }`. */
export function validateValues(schema, values) {
  const { issues, output } = v.safeParse(schema, values, { abortPipeEarly: true });
  if (!issues) return { fields: output };
  const entries = issues.map(({ path, message, requirement }) => [
    path[0].key,
    { code: message, params: typeof requirement === 'number' ? { limit: requirement } : {} },
  ]);
  return { errors: Object.fromEntries(entries) };
}
