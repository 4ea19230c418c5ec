// A checksum for stored JSON that is read before any key is available to authenticate it.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const computeChecksum = (value) => bytesToHex(sha256(utf8ToBytes(JSON.stringify(value))));
