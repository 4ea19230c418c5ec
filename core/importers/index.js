// Recognises an export by its content, and reads its accounts.
import { AppError } from '../errors.js';
import { identifyCsv } from './csv/index.js';
import { assertFileSize, decodeFile } from './file.js';
import { identifyJson } from './json/index.js';
import { readAccounts } from './readAccounts.js';
import { identifyUriList } from './uri/uriList.js';

export { IMPORT_SOURCES } from './sourceList.js';
export { getTransferProgress, isImportText } from './uri/uriList.js';
export { assertFileSize };

/**
 * Returns `{ format, isBackup, needsPassphrase, readAccounts }`, or throws an AppError.
 * `readAccounts` takes `{ passphrase, onProgress, signal }` and can be called repeatedly.
 */
export function identifyText(input) {
  assertFileSize(input.length);
  const text = input.replace(/^\ufeff+/, '');
  if (!/\S/.test(text)) throw new AppError('emptyFile');
  // CSV comes before the URI list, because a line of a quoted cell can start with a URI.
  const source = identifyJson(text) ?? identifyCsv(text) ?? identifyUriList(text);
  if (!source) throw new AppError('unknownFile');
  const { format, isBackup = false, needsPassphrase = false } = source;
  return {
    format,
    isBackup,
    needsPassphrase,
    readAccounts: (options) => readAccounts(source, options),
  };
}

export function identifyFile(bytes) {
  return identifyText(decodeFile(bytes));
}
