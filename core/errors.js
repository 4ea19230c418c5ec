// The error type that core reports: a code with parameters, which locales/ words as errors.<code>.
export class AppError extends Error {
  /** `params` may hold limits, counts and field names, never a secret, login or host. */
  constructor(code, params = {}) {
    super(code);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}
