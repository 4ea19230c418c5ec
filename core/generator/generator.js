// Random passwords and OTP keys.
import { base32 } from '@scure/base';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../constants/limits.js';

const OTP_KEY_BYTES = 20;
const BYTE_VALUE_COUNT = 256;
const LOOK_ALIKE_CHARACTERS = /[0Oo1lI]/g;

const CHARACTER_CLASSES = {
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789',
  symbols: '!#$%&*+-=?@^_~',
};

export const CHARACTER_CLASS_NAMES = Object.keys(CHARACTER_CLASSES);

export const DEFAULT_PASSWORD_OPTIONS = {
  length: 20,
  lowercase: true,
  uppercase: true,
  digits: true,
  symbols: true,
  excludeLookAlikes: false,
};

function getAlphabets(options) {
  return CHARACTER_CLASS_NAMES.filter((name) => options[name])
    .map((name) => CHARACTER_CLASSES[name])
    .map((alphabet) =>
      options.excludeLookAlikes ? alphabet.replace(LOOK_ALIKE_CHARACTERS, '') : alphabet,
    );
}

export function createGenerator(random) {
  /** Discards the bytes above the last whole multiple of the alphabet, which would bias the draw. */
  function drawCharacters(alphabet, length) {
    const byteLimit = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % alphabet.length);
    const characters = [];
    while (characters.length < length) {
      for (const byte of random.getBytes(length - characters.length)) {
        if (byte < byteLimit) characters.push(alphabet[byte % alphabet.length]);
      }
    }
    return characters;
  }

  /** Draws again until every chosen class appears, so all valid passwords are equally likely. */
  function generatePassword(options = DEFAULT_PASSWORD_OPTIONS) {
    const alphabets = getAlphabets(options);
    const { length } = options;
    if (alphabets.length === 0) throw new RangeError('options enables no character class');
    if (!(length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH)) {
      throw new RangeError(`options.length is out of range: ${length}`);
    }
    for (;;) {
      const characters = drawCharacters(alphabets.join(''), length);
      const isPresent = (alphabet) => characters.some((character) => alphabet.includes(character));
      if (alphabets.every(isPresent)) return characters.join('');
    }
  }

  const generateOtpKey = () => base32.encode(random.getBytes(OTP_KEY_BYTES));

  return { generatePassword, generateOtpKey };
}
