// Runs AES-GCM and PBKDF2 on node:crypto, for tests that open a vault thousands of times.
// The output is identical to noble's. Import this before core.
jest.mock('@noble/ciphers/aes.js', () => {
  const { createCipheriv, createDecipheriv } = jest.requireActual('node:crypto');
  const TAG_BYTES = 16;
  const gcm = (key, iv, label = Buffer.alloc(0)) => ({
    encrypt(plaintext) {
      const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(label);
      return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    decrypt(bytes) {
      const decipher = createDecipheriv('aes-256-gcm', key, iv, { authTagLength: TAG_BYTES });
      decipher.setAAD(label).setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(bytes.subarray(0, -TAG_BYTES)), decipher.final()]);
    },
  });
  return { ...jest.requireActual('@noble/ciphers/aes.js'), gcm };
});

jest.mock('@noble/hashes/pbkdf2.js', () => {
  const { pbkdf2Sync } = jest.requireActual('node:crypto');
  const keysByInput = new Map();
  function pbkdf2(_, password, salt, { c, dkLen }) {
    const input = [password, salt, c, dkLen].map((value) => JSON.stringify(value)).join();
    if (!keysByInput.has(input)) {
      keysByInput.set(input, pbkdf2Sync(password, salt, c, dkLen, 'sha256'));
    }
    return keysByInput.get(input);
  }
  return { pbkdf2, pbkdf2Async: async (...parameters) => pbkdf2(...parameters) };
});
