import { requireAccess } from '../auth/access.js';
import { audienceOf, findEarlierTry } from './messages.js';
import { requireSeat, requireWritable } from './membership.js';
import { toMessage } from './shapes.js';
import { createTextBatches } from './textBatches.js';

/** `sendText(claims, { meetupId, text, clientId })` stores, announces and returns a message. */
export function createTextSender(services) {
  const { db, clock, authorize, realtime } = services;
  const store = createTextBatches(services);

  /** The batch only says no. This finds the earlier try, or throws the reason. */
  async function explainUnstored(claims, send) {
    const viewer = await authorize(claims, 'member');
    const seat = await requireSeat(db, send.meetupId, send.senderId);
    const earlier = await findEarlierTry(db, send, 'text');
    // It is announced again, since the first announcement may have died with its node.
    if (earlier) return { message: toMessage(earlier), recipients: await audienceOf(db, earlier) };
    requireAccess('active', viewer, clock.now());
    requireWritable(seat, clock.now());
    throw new Error('What refused this send has changed since.');
  }

  return async (claims, { meetupId, text, clientId }) => {
    const send = { meetupId, senderId: claims.sub, clientId, text };
    const { message, recipients } = (await store(send)) ?? (await explainUnstored(claims, send));
    realtime.emitTo(recipients, 'message:new', message);
    return message;
  };
}
