// Standard Base64 through btoa and atob, which Hermes implements natively.
const CHUNK_BYTES = 8192;

export function encodeBase64(bytes) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTES)));
  }
  return btoa(chunks.join(''));
}

export function decodeBase64(text) {
  const binary = atob(text);
  const { length } = binary;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
