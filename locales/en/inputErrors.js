// English wording of the errors in scanned codes, OTP keys and the account form.
export default {
  unknownCode: 'This isn’t a sign-in, account or two-factor code. Try another one.',
  codeTooLong: 'This code holds too much text to be a sign-in code. Try another one.',
  incompleteCode: 'This code is missing some details. Ask the site for a new one.',
  malformedCode:
    'This code has characters that weren’t encoded properly. Ask the site for a new one.',
  ambiguousCode:
    'This code gives the same detail twice, so it can’t be trusted. Ask the site for a new one.',
  invalidCodeUrl: 'The address in this code is broken or disguised. Ask the site for a new code.',
  unsupportedNeed:
    'This site asks for something besides a password or two-factor key. Register on the site itself.',

  missingOtpSecret: 'The two-factor key is missing. Get it from the site again.',
  invalidOtpSecret:
    'A two-factor key has only the letters A–Z and the digits 2–7. Check it against the site.',
  otpSecretTooShort:
    'A two-factor key has at least {{limit}} characters. Check that you have all of it.',
  unsupportedOtpType:
    'This kind of two-factor code isn’t supported. Choose a time-based or counter-based one.',
  unsupportedOtpAlgorithm: 'This key’s algorithm isn’t supported. Choose SHA1, SHA256 or SHA512.',
  invalidOtpDigits: 'Codes of this length aren’t supported. Choose 6 or 8 digits.',
  invalidOtpPeriod: 'The period must be a whole number of seconds, up to a day. Most sites use 30.',
  invalidOtpCounter: 'The counter must be a whole number, 0 or more. New keys start at 0.',

  hostRequired: 'Enter the site’s address, such as example.com.',
  invalidHost: 'This isn’t a website address. Enter one like example.com.',
  invalidOtherHost: 'Enter one website address on each line, such as login.example.com.',
  loginRequired: 'Enter the username or email you sign in with.',
  passwordRequired: 'Enter a password, or add a two-factor key.',
  valueTooLong: 'This is too long. Shorten it to {{limit}} characters.',
  notesTooLong: 'These notes are too long. Shorten them to {{limit}} characters.',
};
