// Builds importer inputs, and reads them.
import { readFileSync } from 'node:fs';

import { base32nopad } from '@scure/base';
import { PbfWriter } from 'pbf';

import { identifyFile } from '../../../core/importers/index.js';

export const FIXTURE_DIRECTORY = 'test/fixtures/imports';
export const FIXTURE_PASSPHRASE = 'pässphrase 123';
export const SECRET = 'JBSWY3DPEHPK3PXP';

export function readFixture(fileName) {
  return readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8');
}

/** `content` is a string or bytes. A refusal at identification rejects too. */
export async function importFile(content, options = { passphrase: FIXTURE_PASSPHRASE }) {
  return identifyFile(Buffer.from(content)).readAccounts(options);
}

export function importJson(value) {
  return importFile(JSON.stringify(value));
}

function writeKey({ name, issuer = '', algorithm = 1, digits = 1, type = 2, counter = 0 }, writer) {
  writer.writeBytesField(1, base32nopad.decode(SECRET));
  writer.writeStringField(2, name);
  writer.writeStringField(3, issuer);
  writer.writeVarintField(4, algorithm);
  writer.writeVarintField(5, digits);
  writer.writeVarintField(6, type);
  writer.writeVarintField(7, counter);
}

export function createTransferUri(keys, { batchSize = 1, batchIndex = 0, batchId } = {}) {
  const writer = new PbfWriter();
  for (const key of keys) writer.writeMessage(1, writeKey, key);
  writer.writeVarintField(2, 1);
  writer.writeVarintField(3, batchSize);
  writer.writeVarintField(4, batchIndex);
  if (batchId) writer.writeVarintField(5, batchId);
  const data = Buffer.from(writer.finish()).toString('base64');
  return `otpauth-migration://offline?data=${encodeURIComponent(data)}`;
}
