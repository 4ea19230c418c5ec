// `npm run check-site`: checks an operator's own sign-in endpoint through the app's site client.
import { parseArgs } from 'node:util';

import { parseOtpText } from '../../core/otp/parse.js';
import { getErrorMessage } from '../inspect/messages.js';
import { checkSite } from './checks.js';
import { formatReport } from './report.js';

const USAGE = `Usage:
  SITE_PASSWORD=... [SITE_OTP_KEY=...] npm run check-site -- 'CODE TEXT' --login NAME`;

function readOtpConfig(text) {
  try {
    return text ? parseOtpText(text).otp : null;
  } catch (error) {
    throw new Error(`SITE_OTP_KEY is invalid. ${getErrorMessage(error)}`);
  }
}

function readSettings() {
  const options = { login: { type: 'string' } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const password = process.env.SITE_PASSWORD;
  if (positionals.length !== 1) throw new Error('Give the text of one sign-in code, in quotes.');
  if (!values.login) throw new Error('--login is missing.');
  if (!password) throw new Error('SITE_PASSWORD is not set.');
  const account = { login: values.login, password, otp: readOtpConfig(process.env.SITE_OTP_KEY) };
  return { codeText: positionals[0], account };
}

let settings;
try {
  settings = readSettings();
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(1);
}

const results = await checkSite(settings.codeText, settings.account);
console.log(formatReport(results));
process.exitCode = Object.values(results).some(({ status }) => status === 'FAIL') ? 1 : 0;
