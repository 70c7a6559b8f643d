/** A request that is turned down, over HTTP or the socket. The app words `code` for the user. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** Turns a table of `code: [status, message]` into a function that makes that code's Refusal. */
export const defineRefusals = (table) => (code, details) =>
  new Refusal(table[code][0], code, table[code][1], details);

/** `issues` are zod's: each has the path of a field, and a code as its message. */
export function invalidInput(issues) {
  const fields = Object.fromEntries(
    issues.map(({ path, message }) => [path.join('.') || 'body', message])
  );
  const causes = Object.entries(fields).map(([field, code]) => `${field}: ${code}`);
  return new Refusal(400, 'invalid_input', `Invalid input (${causes.join(', ')}).`, { fields });
}

/** Anything unforeseen is logged, and reaches the caller without its inner details. */
export function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, 'request failed');
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}
