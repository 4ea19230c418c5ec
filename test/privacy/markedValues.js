// Values that can be recognised wherever they end up, in the clear or merely encoded.
export const MARKED = {
  title: 'MarkedTitle',
  host: 'markedhost.test',
  login: 'markedlogin',
  password: 'MarkedPassword1',
  newPassword: 'MarkedPassword2',
  notes: 'MarkedNotes',
  group: 'MarkedGroup',
  otpSecret: 'MARKEDOTPSECRET2',
  sid: 'markedsession',
  passphrase: 'MarkedPassphrase',
  pin: '73914682',
};

// Base64 depends on a value's offset modulo 3, so each alignment gives its own pattern.
function listBase64Patterns(value) {
  return [0, 1, 2].map((offset) =>
    Buffer.from(value.slice(offset)).toString('base64').slice(0, -4),
  );
}

/** Returns the names of the `values` that occur in `content`, as text, hexadecimal or Base64. */
export function findLeaks(content, values = MARKED) {
  const text = JSON.stringify(content).toLowerCase();
  return Object.keys(values).filter((name) => {
    const value = values[name];
    const patterns = [value, Buffer.from(value).toString('hex'), ...listBase64Patterns(value)];
    return patterns.some((pattern) => text.includes(pattern.toLowerCase()));
  });
}
