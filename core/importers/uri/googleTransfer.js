// Decodes one Google Authenticator transfer code, a MigrationPayload protocol buffer.
import { base32nopad } from '@scure/base';
import { PbfReader } from 'pbf';

import { decodeBase64 } from '../../crypto/base64.js';

const TRANSFER_PREFIX = /^otpauth-migration:\/\//i;
const DATA_PARAMETER = /[?&]data=([^&]+)/i;
// "Issuer:account", but neither a URL nor a phrase such as "Work: VPN".
const ISSUER_PREFIX = /^([^:]+):(?![\s/]|$)/;
const MAX_BATCH_SIZE = 1000;

// In each enumeration, 0 is "unspecified".
const ALGORITHMS = ['SHA1', 'SHA1', 'SHA256', 'SHA512', 'MD5'];
const DIGIT_COUNTS = [6, 6, 8];
const OTP_TYPES = ['totp', 'hotp', 'totp'];

export function isTransferUri(text) {
  return TRANSFER_PREFIX.test(text);
}

function readMessage(bytes, readField, defaults) {
  const reader = new PbfReader(bytes);
  const message = reader.readFields(readField, defaults);
  if (reader.pos !== bytes.length) throw new RangeError('The message is truncated');
  return message;
}

function readEnumeration(reader, values) {
  const number = reader.readVarint();
  return values[number] ?? `unknown (${number})`;
}

function readKeyField(fieldNumber, key, reader) {
  if (fieldNumber === 1) key.secret = base32nopad.encode(reader.readBytes());
  else if (fieldNumber === 2) key.name = reader.readString();
  else if (fieldNumber === 3) key.issuer = reader.readString();
  else if (fieldNumber === 4) key.algorithm = readEnumeration(reader, ALGORITHMS);
  else if (fieldNumber === 5) key.digits = readEnumeration(reader, DIGIT_COUNTS);
  else if (fieldNumber === 6) key.type = readEnumeration(reader, OTP_TYPES);
  else if (fieldNumber === 7) key.counter = reader.readVarint(true);
}

function readEntry(bytes) {
  const { name, issuer, ...otp } = readMessage(bytes, readKeyField, { name: '', issuer: '' });
  const serviceName = issuer || (ISSUER_PREFIX.exec(name)?.[1] ?? '');
  const prefix = `${serviceName}:`;
  const hasPrefix = name.toLowerCase().startsWith(prefix.toLowerCase());
  return { issuer: serviceName, login: hasPrefix ? name.slice(prefix.length) : name, otp };
}

function readPartField(fieldNumber, part, reader) {
  if (fieldNumber === 1) part.entries.push(readEntry(reader.readBytes()));
  else if (fieldNumber === 3) part.batchSize = reader.readVarint() || 1;
  else if (fieldNumber === 4) part.batchIndex = reader.readVarint();
  else if (fieldNumber === 5) part.batchId = reader.readVarint(true);
}

function getBase64Data(uri) {
  // A space is a "+" that another program decoded as a form value.
  return decodeURIComponent(DATA_PARAMETER.exec(uri)[1])
    .replace(/[ -]/g, '+')
    .replace(/_/g, '/')
    .replace(/=/g, '');
}

/** Returns `{ data, entries, batchId, batchSize, batchIndex }`, or null when `uri` is damaged. */
export function parseTransferPart(uri) {
  try {
    const data = getBase64Data(uri);
    const defaults = { data, entries: [], batchId: 0, batchSize: 1, batchIndex: 0 };
    const part = readMessage(decodeBase64(data), readPartField, defaults);
    const hasValidIndex = part.batchIndex < part.batchSize && part.batchSize <= MAX_BATCH_SIZE;
    return hasValidIndex && part.entries.length > 0 ? part : null;
  } catch {
    return null;
  }
}
