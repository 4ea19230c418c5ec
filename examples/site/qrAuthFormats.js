// What the site and the app exchange: a code's text, the phone's post and a refusal.
const MAX_LOGIN_LENGTH = 100;
const OTP_PATTERN = /^(\d{6,8})?$/;
const OTP_SECRET_PATTERN = /^([A-Z2-7]{16,})?$/;

export class Refusal extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

export function formatCode({ kind, sid }, endpointUrl, { login = '', need }) {
  if (typeof login !== 'string' || login.length > MAX_LOGIN_LENGTH) {
    throw new Refusal(400, `A login has at most ${MAX_LOGIN_LENGTH} characters.`);
  }
  const fields =
    kind === 'signin'
      ? { url: endpointUrl, sid }
      : { url: `${endpointUrl}/register`, sid, login, need };
  // The app reads "+" as a plus sign.
  return `qrauth:${kind}?${new URLSearchParams(fields).toString().replaceAll('+', '%20')}`;
}

export function readPost(body) {
  const { sid, login, password = '', otp = '', otpSecret = '' } = body ?? {};
  const post = { sid, login, password, otp, otpSecret };
  const isWellFormed =
    Object.values(post).every((value) => typeof value === 'string') &&
    OTP_PATTERN.test(otp) &&
    OTP_SECRET_PATTERN.test(otpSecret);
  if (!isWellFormed || !login) throw new Refusal(400, 'The request could not be read.');
  return post;
}

// Express error middleware. Client errors, also those of express.json, get the body that the app reads.
export function sendRefusal(error, request, response, next) {
  if (!(error.status >= 400 && error.status < 500)) return next(error);
  const message = error instanceof Refusal ? error.message : 'The request could not be read.';
  response.status(error.status).json({ ok: false, message });
}
