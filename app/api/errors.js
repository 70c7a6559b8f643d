/**
 * A failed request. `code` is the server's refusal, or says how the request failed:
 * - `network`: no answer came.
 * - `server_error`: a 5xx, the server's own or a proxy's.
 * - `bad_reply`: an answer that is not the server's, such as a Wi-Fi portal's page.
 * - `aborted`: its account signed out, or its caller gave it up.
 */
export class ApiError extends Error {
  constructor({ message, ...refusal }, status) {
    super(message ?? refusal.code);
    Object.assign(this, refusal, { name: 'ApiError', status });
  }
}

// A bare 401 ends the session as an expiry does, which keeps drafts and the outbox.
const CODES_OF_BARE_STATUSES = { 401: 'session_expired', 429: 'rate_limited' };

export function errorOfResponse({ status, data, headers }) {
  const retryAfterS = Number(headers?.['retry-after']) || undefined;
  if (data?.error?.code) return new ApiError({ retryAfterS, ...data.error }, status);
  const code = status >= 500 ? 'server_error' : CODES_OF_BARE_STATUSES[status];
  // With no status, so that a proxy's 404 does not pass for a meetup that is gone.
  return code ? new ApiError({ code, retryAfterS }, status) : new ApiError({ code: 'bad_reply' });
}
