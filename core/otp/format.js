// Writes an account's OTP key as a standard otpauth:// URI.
const MAX_NAME_LENGTH = 48;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;

// Long names are shortened so that the URI still fits a QR code that a camera can read.
function encodeName(name) {
  const characters = Array.from(name).filter((character) => !LONE_SURROGATE.test(character));
  return encodeURIComponent(characters.slice(0, MAX_NAME_LENGTH).join(''));
}

export function formatOtpUri({ title, host, login, otp }) {
  const issuer = encodeName(title || host);
  const label = [issuer, encodeName(login)].filter(Boolean).join(':');
  const isHotp = otp.type === 'hotp';
  const parameters = [
    `secret=${otp.secret}`,
    issuer && `issuer=${issuer}`,
    `algorithm=${otp.algorithm}`,
    `digits=${otp.digits}`,
    isHotp ? `counter=${otp.counter}` : `period=${otp.period}`,
    otp.type === 'steam' && 'encoder=steam',
  ];
  return `otpauth://${isHotp ? 'hotp' : 'totp'}/${label}?${parameters.filter(Boolean).join('&')}`;
}
