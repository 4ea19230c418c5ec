// Reports what importing a file would read.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { assertFileSize, identifyFile } from '../../core/importers/index.js';
import { getErrorMessage } from './messages.js';

function omitDates({ createdAt, updatedAt, lastUsedAt, ...fields }) {
  return fields;
}

function describeEntry({ name, reason, params }) {
  return { name, reason: getErrorMessage({ code: reason, params }) };
}

export async function inspectSource(source, passphrase) {
  if (source.needsPassphrase && passphrase === undefined) {
    throw new Error(
      `This ${source.format} file is encrypted. Give its passphrase with --passphrase.`,
    );
  }
  const { accounts, skipped, warnings } = await source.readAccounts({ passphrase });
  return {
    format: source.format,
    accounts: accounts.map(omitDates),
    skipped: skipped.map(describeEntry),
    ...(warnings.length > 0 && { warnings: warnings.map(describeEntry) }),
  };
}

export async function inspectFile(filePath, passphrase) {
  // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  assertFileSize((await stat(absolutePath)).size);
  return inspectSource(identifyFile(await readFile(absolutePath)), passphrase);
}
