// Words an error for the user. Only its code is used, since a native message could hold anything.
export function describeError(t, { code, params = {} }) {
  const field = params.field && t([`fields.${params.field}`, 'fields.other']);
  return t([`errors.${code}`, 'errors.unexpected'], { ...params, field });
}
