// JSON parsing for text that may be absent or damaged, and for decrypted bytes.
export function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const parseJsonBytes = (bytes) => JSON.parse(new TextDecoder().decode(bytes));
