import pino from 'pino';

// The errors of PostgreSQL and of HTTP clients quote what they were given (a phone number, a
// message, a place), so only an error's kind and where it was thrown are logged.
const err = ({ name, code, constraint, stack }) => ({
  name,
  code,
  constraint,
  stack: stack?.split('\n').filter((line) => line.startsWith('    at ')),
});

// A URL can hold the browsed area, so a request is logged as its route's pattern.
const req = (request) => ({ method: request.method, route: request.routeOptions?.url });
const res = (reply) => ({ statusCode: reply.statusCode });

export const createLog = (level, destination) =>
  pino({ level, serializers: { err, req, res } }, destination);
