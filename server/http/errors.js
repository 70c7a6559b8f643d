import { asRefusal, invalidInput, Refusal } from '../runtime/Refusal.js';

const CODES_BY_STATUS = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type' };

function toRefusal(error, log) {
  if (error.validation) {
    return invalidInput(
      error.validation.map(({ instancePath, message }) => ({
        path: instancePath.split('/').filter(Boolean),
        message,
      }))
    );
  }
  // Fastify's own refusals, such as a body that is too large or not JSON.
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODES_BY_STATUS[error.statusCode] ?? 'invalid_input';
    return new Refusal(error.statusCode, code, error.message);
  }
  return asRefusal(error, log);
}

export function sendError(error, request, reply) {
  const refusal = toRefusal(error, request.log);
  // Fastify would hang up on a client that is still sending, which then sees no refusal at all.
  if (refusal.status === 413) reply.removeHeader('connection');
  if (refusal.details.retryAfterS) reply.header('retry-after', refusal.details.retryAfterS);
  return reply.code(refusal.status).type('application/json').send(JSON.stringify(refusal));
}
