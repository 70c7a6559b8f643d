import { Refusal } from '../runtime/Refusal.js';

const refuseType = (request, body, next) =>
  next(new Refusal(415, 'unsupported_type', 'Send JSON, with Content-Type: application/json.'));

/** A body is JSON or empty. Clients label an empty one in every way, which Fastify would refuse. */
export function parseBodies(http) {
  const parsers = {
    'application/json': http.getDefaultJsonParser('error', 'error'),
    '*': refuseType,
  };
  http.removeAllContentTypeParsers();
  for (const [type, parse] of Object.entries(parsers)) {
    http.addContentTypeParser(type, { parseAs: 'string' }, (request, body, next) =>
      body === '' ? next(null, undefined) : parse(request, body, next)
    );
  }
}
