// Reports how the app reads one scanned code.
import { parseScannedCode } from '../../core/codes/parse.js';
import { getPrefilledAccount } from '../../core/codes/prefill.js';
import { matchesTarget, normalizeHostInput } from '../../core/hosts/savedHost.js';
import { parseTargetUrl } from '../../core/hosts/targetUrl.js';
import { identifyText, isImportText } from '../../core/importers/index.js';
import { generateOtpCode } from '../../core/otp/generate.js';
import { inspectSource } from './inspectFile.js';
import { getErrorMessage } from './messages.js';

export async function inspectCode(text, unixSeconds, savedHost) {
  // The scanner hands a transfer code or a list of keys to Import.
  if (isImportText(text)) return { kind: 'import', ...(await inspectSource(identifyText(text))) };
  const code = parseScannedCode(text);
  if (code.kind === 'unknown') return { ...code, reason: getErrorMessage({ code: code.reason }) };

  const report = { ...code };
  if (code.kind !== 'signin') report.account = getPrefilledAccount(code);
  if (code.kind === 'otp') report.otpCode = generateOtpCode(report.account.otp, unixSeconds);
  if (code.url && savedHost !== undefined) {
    report.matches = matchesTarget(normalizeHostInput(savedHost), parseTargetUrl(code.url));
  }
  return report;
}
