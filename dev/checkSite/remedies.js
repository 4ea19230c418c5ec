// What an operator should change when a check fails.
import { CONTRACT_FORMATS } from '../../constants/contract.js';

const { signInCode } = CONTRACT_FORMATS.codes;
const { successReply, refusalReply } = CONTRACT_FORMATS.replies;

export const REMEDIES = {
  codeForm: `Use ${signInCode}, with both values percent-encoded. Quote the text in the shell.`,
  http: 'Serve the endpoint over HTTPS. The app refuses HTTP by default.',
  shortSid: 'Draw 16 bytes for each sid from a secure random generator.',
  noAnswer:
    'Check that the site runs at the url in the code, has a trusted certificate and answers within 15 s.',
  serverError: `Look for an exception in the site's log. Refuse with a 4xx status and ${refusalReply}.`,
  unknownSid: 'Store each sid that you issue, and answer 4xx to any other.',
  wrongPassword: 'Verify the password before you approve the sid, and answer 401 when it is wrong.',
  rightPassword: `Answer 200 with ${successReply}. Use a fresh code, and check --login, SITE_PASSWORD and SITE_OTP_KEY. A wrong password must not use up the sid, and the endpoint must need no cookie or CSRF token.`,
  replay: 'Mark the sid as used on the first success, atomically, and answer 4xx from then on.',
  redirect:
    'The app follows no redirect. Put the final address in the code (check "www." and a trailing slash), and exempt it from middleware that redirects to a sign-in page.',
  shape: `Answer in JSON of at most 64 KB: status 200 with ${successReply}, or a 4xx status with ${refusalReply}. An optional "confirm" is 1 to 12 letters or digits.`,
};
