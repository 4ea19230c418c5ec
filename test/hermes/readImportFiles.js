// Reads exported files, on Hermes or in Node.
import { decodeBase64 } from '../../core/crypto/base64.js';
import { identifyFile } from '../../core/importers/index.js';

/** `files` holds `[fileName, base64]` pairs. Resolves to the results by file name. */
export async function readImportFiles(files, passphrase) {
  const results = {};
  for (const [fileName, base64] of files) {
    const { format, readAccounts } = identifyFile(decodeBase64(base64));
    results[fileName] = { format, ...(await readAccounts({ passphrase })) };
  }
  return results;
}
