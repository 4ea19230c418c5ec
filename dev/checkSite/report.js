// The text that check-site prints: a line for each check, then the verdict.
const CHECK_TITLES = {
  codeForm: 'The code is well formed',
  unknownSid: 'An unknown sid is refused',
  wrongPassword: 'A wrong password is refused',
  rightPassword: 'The right password is accepted',
  replay: 'A replay is refused',
  redirect: 'No answer is a redirect',
  shape: 'Every answer has the documented shape',
};

function formatResult(title, result) {
  if (!result) return `SKIP  ${title}`;
  const line = `${result.status}  ${title}`;
  return result.remedy ? `${line}\n      ${result.finding}\n      Remedy: ${result.remedy}` : line;
}

export function formatReport(results) {
  const checks = Object.entries(CHECK_TITLES);
  const lines = checks.map(([name, title]) => formatResult(title, results[name]));
  const failureCount = Object.values(results).filter(({ status }) => status === 'FAIL').length;
  const verdict =
    failureCount === 0
      ? `All ${checks.length} checks passed.`
      : `${failureCount} of ${checks.length} checks failed. Run again with a fresh code.`;
  return [...lines, '', verdict].join('\n');
}
