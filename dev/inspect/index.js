// Prints, as JSON, what core/ makes of a scanned code or an exported file.
import { parseArgs } from 'node:util';

import { AppError } from '../../core/errors.js';
import { inspectCode } from './inspectCode.js';
import { inspectFile } from './inspectFile.js';
import { getErrorMessage } from './messages.js';

const USAGE = `Usage:
  npm run -s inspect -- --code TEXT [--at UNIX_SECONDS] [--saved-host HOST]
  npm run -s inspect -- FILE [--passphrase PASSPHRASE]`;
const OPTIONS = {
  code: { type: 'string' },
  at: { type: 'string' },
  'saved-host': { type: 'string' },
  passphrase: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};
const EXIT_REFUSED = 1;
const EXIT_USAGE = 2;

class UsageError extends Error {}

function parseArguments() {
  // Strict mode would reject a passphrase that starts with a hyphen.
  const { values, positionals } = parseArgs({ options: OPTIONS, strict: false });
  for (const [name, value] of Object.entries(values)) {
    if (!Object.hasOwn(OPTIONS, name)) throw new UsageError(`Unknown option --${name}.`);
    if (typeof value !== OPTIONS[name].type) throw new UsageError(`--${name} needs a value.`);
  }
  return { values, positionals };
}

function parseUnixSeconds(text) {
  if (text === undefined) return Math.floor(Date.now() / 1000);
  if (!/^\d{1,15}(?:\.\d+)?$/.test(text)) throw new UsageError('--at needs a number of seconds.');
  return Math.floor(Number(text));
}

async function createOutput() {
  const { values, positionals } = parseArguments();
  if (values.help) return USAGE;
  const hasCode = values.code !== undefined;
  if (positionals.length !== (hasCode ? 0 : 1)) throw new UsageError('Give one FILE, or --code.');
  const report = hasCode
    ? await inspectCode(values.code, parseUnixSeconds(values.at), values['saved-host'])
    : await inspectFile(positionals[0], values.passphrase);
  return JSON.stringify(report, null, 2);
}

// A reader such as `head` closes the pipe early.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
});

// process.exit() would truncate the output that is still queued for a pipe.
try {
  console.log(await createOutput());
} catch (error) {
  if (error instanceof UsageError) console.error(`${error.message}\n${USAGE}`);
  else if (error instanceof AppError) console.error(getErrorMessage(error));
  else console.error(error.message);
  process.exitCode = error instanceof UsageError ? EXIT_USAGE : EXIT_REFUSED;
}
