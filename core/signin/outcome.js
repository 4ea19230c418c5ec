// Turns a site's response into the outcome that the app shows and logs.
import { MAX_SITE_MESSAGE_LENGTH } from '../../constants/limits.js';
import { MAX_CLOCK_SKEW_MS, SECOND_MS } from '../../constants/timings.js';

const CONTROL_AND_SPACE = /[\s\x00-\x1f\x7f-\x9f\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g;
const CONFIRM_CODE_PATTERN = /^[0-9A-Za-z]{1,12}$/;

export function createOutcome(result, reason, details) {
  const defaults = { httpStatus: null, message: null, confirmCode: null, clockSkewSeconds: null };
  return { result, reason, ...defaults, ...details };
}

function getMessage(reply) {
  if (typeof reply?.message !== 'string') return null;
  const characters = Array.from(reply.message.replace(CONTROL_AND_SPACE, ' ').trim());
  return characters.slice(0, MAX_SITE_MESSAGE_LENGTH).join('') || null;
}

function getConfirmCode({ confirm }) {
  const code = Number.isInteger(confirm) ? String(confirm) : confirm;
  return typeof code === 'string' && CONFIRM_CODE_PATTERN.test(code) ? code : null;
}

function getClockSkewSeconds(serverTime, wallTime) {
  const skewMs = serverTime ? Math.abs(serverTime - wallTime) : 0;
  return skewMs > MAX_CLOCK_SKEW_MS ? Math.round(skewMs / SECOND_MS) : null;
}

function getRejectionReason({ status, reply, isTooLarge }) {
  if (status >= 300 && status < 400) return 'redirect';
  if (status >= 400 || reply?.ok === false) return 'siteRefused';
  return isTooLarge ? 'replyTooLarge' : 'unexpectedReply';
}

export function classifyResponse(response, wallTime) {
  const { status: httpStatus, reply, serverTime } = response;
  if (httpStatus === 200 && reply?.ok === true) {
    return createOutcome('ok', null, { httpStatus, confirmCode: getConfirmCode(reply) });
  }
  const details = { httpStatus, message: getMessage(reply) };
  if (httpStatus >= 500) return createOutcome('network_error', 'serverError', details);
  const clockSkewSeconds = getClockSkewSeconds(serverTime, wallTime);
  return createOutcome('rejected', getRejectionReason(response), { ...details, clockSkewSeconds });
}
