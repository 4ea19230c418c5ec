// Adapts core's validation to react-hook-form.

/** `validateValues` returns `{ fields }` or `{ errors: { [name]: { code, params } } }`. */
export function createFormResolver(validateValues) {
  return function resolveValues(values) {
    const { fields = {}, errors = {} } = validateValues(values);
    const fieldErrors = Object.entries(errors).map(([name, error]) => [
      name,
      { ...error, type: error.code },
    ]);
    return { values: fields, errors: Object.fromEntries(fieldErrors) };
  };
}

/** Sets values as if the user had typed them. */
export function setFormValues(form, values) {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }
}
