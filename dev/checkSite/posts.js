// The posts that check-site sends, ordered so that one sid serves them all.
import { randomBytes } from 'node:crypto';

import { SECOND_MS } from '../../constants/timings.js';
import { generateOtpCode } from '../../core/otp/generate.js';
import { classifyResponse, createOutcome } from '../../core/signin/outcome.js';
import { createSiteClient } from '../../core/signin/siteClient.js';

const siteClient = createSiteClient(fetch);

const createRandomText = () => randomBytes(16).toString('hex');
export const isAccepted = (answer) => answer.result === 'ok';

/** Returns the OTP that is `stepCount` periods, or HOTP counter values, after the current one. */
function generateOtp(otp, stepCount) {
  const unixSeconds = Date.now() / SECOND_MS + stepCount * otp.period;
  return generateOtpCode({ ...otp, counter: otp.counter + stepCount }, unixSeconds);
}

/**
 * Resolves to the answers by check name. An answer is the app's outcome plus the parsed `reply`.
 * A post whose answer would prove nothing is not sent.
 */
export async function sendPosts({ url, sid }, { login, password, otp }) {
  let otpStepCount = 0;

  async function sendPost(changes) {
    const body = { sid, login, password, ...changes };
    if (otp) body.otp = generateOtp(otp, otpStepCount);
    try {
      const response = await siteClient.post(url, body);
      const outcome = classifyResponse(response, Date.now());
      // The report quotes the message, so one that echoes the password is dropped.
      const message = outcome.message?.includes(password) ? null : outcome.message;
      return { ...outcome, message, reply: response.reply };
    } catch (error) {
      return createOutcome('network_error', error.code);
    }
  }

  // A refusal may only mean that an earlier post used up the OTP, so the next OTP is tried too.
  async function sendValidPost() {
    const answer = await sendPost();
    if (!otp || answer.reason !== 'siteRefused') return answer;
    otpStepCount += 1;
    const secondAnswer = await sendPost();
    return isAccepted(secondAnswer) ? secondAnswer : answer;
  }

  const answers = { unknownSid: await sendPost({ sid: createRandomText() }) };
  answers.wrongPassword = await sendPost({ password: createRandomText() });
  if (isAccepted(answers.wrongPassword)) return answers;
  answers.rightPassword = await sendValidPost();
  if (isAccepted(answers.rightPassword)) answers.replay = await sendValidPost();
  return answers;
}
