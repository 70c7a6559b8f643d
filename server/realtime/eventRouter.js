import { requireUnexpired } from '../runtime/access.js';
import { whenAdmitted } from '../runtime/admission.js';
import { asRefusal, invalidInput, Refusal } from '../runtime/Refusal.js';

// However many of these arrive together, they share one statement. Queueing would only split it.
const NEVER_QUEUED = new Set(['message:send', 'room:read', 'typing']);

/**
 * `on(event, { schema, access, share }, handler)` gives a socket event what a route has: a schema,
 * a rate limit, an access level and the one error shape. The handler gets
 * `(payload, { socket, userId, viewer })`, and what it returns is the acknowledgement.
 * With `access: 'inHandler'`, the handler's own SQL must check the account.
 */
export function createEventRouter({ authorize, admit, shares, clock, log }) {
  const events = new Map();
  let observer;

  async function handle(socket, route, payload) {
    const { claims } = socket.data;
    let viewer;
    if (route.access === 'inHandler') requireUnexpired(claims, clock.now());
    else viewer = await authorize(claims, route.access);
    const { data, error } = route.schema.safeParse(payload);
    if (error) throw invalidInput(error.issues);
    return route.handler(data, { socket, userId: claims.sub, viewer });
  }

  async function answer(socket, event, payload) {
    const route = events.get(event);
    const { sub } = socket.data.claims;
    if (route?.share) await shares.spend(route.share, sub);
    else await shares.spend('socketEvents', `${route ? event : 'unknown'} ${sub}`);
    if (!route) throw new Refusal(404, 'not_found', 'There is no such event.');
    const task = () => handle(socket, route, payload);
    return NEVER_QUEUED.has(event) ? task() : whenAdmitted(admit, 'chat', task);
  }

  return {
    events,
    observe: (listener) => (observer = listener),
    on(event, { schema, access = 'member', share }, handler) {
      events.set(event, { schema, access, handler, share });
    },
    async dispatch(socket, event, args) {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      const startedAt = performance.now();
      let reply;
      try {
        reply = (await answer(socket, event, args[0])) ?? {};
      } catch (error) {
        reply = asRefusal(error, log).toJSON();
      }
      acknowledge?.(reply);
      if (events.has(event)) {
        observer?.(event, reply.error?.code ?? 'ok', performance.now() - startedAt);
      }
    },
  };
}
