// A SiteClient that records each post and plays back scripted responses.
import { AppError } from '../../core/errors.js';

export class FakeSiteClient {
  requests = [];
  responses = [];

  /**
   * Queues `{ status, message, reply, serverTime, errorCode, delayMs, waitFor }` for the next post.
   * `waitFor` is a promise that holds the response back. An unscripted post succeeds.
   */
  enqueueResponse(response) {
    this.responses.push(response);
  }

  async post(url, body) {
    this.requests.push({ url, body });
    const { status = 200, message, serverTime = null, ...script } = this.responses.shift() ?? {};
    if (script.delayMs) await new Promise((resolve) => setTimeout(resolve, script.delayMs));
    await script.waitFor;
    if (script.errorCode) throw new AppError(script.errorCode);
    const reply = script.reply ?? { ok: status === 200, message };
    return { status, reply, isTooLarge: false, serverTime };
  }
}
