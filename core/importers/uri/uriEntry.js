// Maps one otpauth:// or steam:// line to an entry, with the metadata that Ente Auth appends.
import { decodePercentEscapes } from '../../codes/query.js';
import { parseJsonOrNull } from '../../json.js';
import { readEntryOtp } from '../entryOtp.js';

const CODE_DISPLAY_PARAMETER = /[?&]codeDisplay=([^&]*)/;
// Some versions of Ente Auth write "algorithm=Algorithm.sha256".
const ALGORITHM_PREFIX = /([?&]algorithm=)algorithm\./i;

export function hasEnteMetadata(uri) {
  return CODE_DISPLAY_PARAMETER.test(uri);
}

function parseEnteMetadata(uri) {
  const match = CODE_DISPLAY_PARAMETER.exec(uri);
  if (!match) return {};
  return parseJsonOrNull(decodePercentEscapes(match[1].replace(/\+/g, ' '))) ?? { note: match[1] };
}

export function createUriEntry(text) {
  const uri = text.replace(ALGORITHM_PREFIX, '$1');
  const { note, pinned, tags, trashed } = parseEnteMetadata(uri);
  if (!trashed) return { otp: uri, notes: note, favourite: pinned, groups: tags };
  const { issuer, accountName } = readEntryOtp(uri);
  return { issuer, login: accountName, skipReason: 'trashedEntry' };
}
