/** Bad input or a passed limit. `code` is stable; `message` is one line fit to show a person. */
export class Refusal extends Error {
  constructor(code, message, { status = 400, retryAfterSeconds } = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
