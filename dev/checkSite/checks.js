// Judges a sign-in code and the site's answers, with a remedy for each failure.
import { parseScannedCode } from '../../core/codes/parse.js';
import { parseTargetUrl } from '../../core/hosts/targetUrl.js';
import { getErrorMessage } from '../inspect/messages.js';
import { isAccepted, sendPosts } from './posts.js';
import { REMEDIES } from './remedies.js';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
// 128 bits in Base64.
const MIN_SID_LENGTH = 22;
const POST_DESCRIPTIONS = {
  unknownSid: 'An unknown sid',
  wrongPassword: 'A wrong password',
  rightPassword: 'The right password',
  replay: 'A second sign-in with the same sid',
};

const PASSED = { status: 'PASS' };
const createFailure = (finding, remedy) => ({ status: 'FAIL', finding, remedy });
const isRedirect = (answer) => answer.reason === 'redirect';
const hasResponse = (answer) => answer.httpStatus !== null;

function describeAnswer({ name, httpStatus, reason, message }) {
  if (httpStatus === null) return `${POST_DESCRIPTIONS[name]} got no answer (${reason}).`;
  return `${POST_DESCRIPTIONS[name]} got status ${httpStatus}${message ? ` ("${message}")` : ''}.`;
}

export function checkCodeForm(code) {
  if (code.kind === 'unknown') {
    return createFailure(getErrorMessage({ code: code.reason }), REMEDIES.codeForm);
  }
  if (code.kind !== 'signin') {
    return createFailure(`The code's kind is "${code.kind}", not "signin".`, REMEDIES.codeForm);
  }
  const { isSecure, host } = parseTargetUrl(code.url);
  if (!isSecure && !LOOPBACK_HOST_PATTERN.test(host)) {
    return createFailure(`The url uses HTTP, and ${host} is not loopback.`, REMEDIES.http);
  }
  if (code.sid.length >= MIN_SID_LENGTH) return PASSED;
  return {
    status: 'WARN',
    finding: 'The sid is too short for 128 bits.',
    remedy: REMEDIES.shortSid,
  };
}

function checkAnswer(answer) {
  const finding = describeAnswer(answer);
  if (!hasResponse(answer)) return createFailure(finding, REMEDIES.noAnswer);
  if (answer.reason === 'serverError') return createFailure(finding, REMEDIES.serverError);
  const mustBeAccepted = answer.name === 'rightPassword';
  if (isAccepted(answer) === mustBeAccepted) return PASSED;
  if (!answer.clockSkewSeconds) return createFailure(finding, REMEDIES[answer.name]);
  const skew = `The site's clock is ${answer.clockSkewSeconds} s from this computer's.`;
  return createFailure(`${finding} ${skew}`, REMEDIES[answer.name]);
}

function hasValidShape(answer) {
  const { httpStatus, reply, confirmCode } = answer;
  if (isAccepted(answer)) return !reply.confirm || confirmCode !== null;
  return httpStatus >= 400 && reply?.ok === false && typeof reply.message === 'string';
}

function checkEveryAnswer(answers, isValid, remedy) {
  const invalidAnswers = answers.filter((answer) => !isValid(answer));
  if (invalidAnswers.length === 0) return PASSED;
  return createFailure(invalidAnswers.map(describeAnswer).join(' '), remedy);
}

/** Resolves to `{ status, finding, remedy }` by check name, without the checks that could not run. */
export async function checkSite(codeText, account) {
  const code = parseScannedCode(codeText);
  const results = { codeForm: checkCodeForm(code) };
  if (results.codeForm.status === 'FAIL') return results;

  const answersByName = await sendPosts(code, account);
  const answers = Object.entries(answersByName).map(([name, answer]) => ({ name, ...answer }));
  const isDirect = (answer) => !isRedirect(answer);
  for (const answer of answers.filter(isDirect)) results[answer.name] = checkAnswer(answer);

  const responses = answers.filter(hasResponse);
  if (responses.length > 0) {
    results.redirect = checkEveryAnswer(responses, isDirect, REMEDIES.redirect);
  }
  const replies = responses.filter((answer) => isDirect(answer) && answer.httpStatus < 500);
  if (replies.length > 0) results.shape = checkEveryAnswer(replies, hasValidShape, REMEDIES.shape);
  return results;
}
