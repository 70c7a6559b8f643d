import { requireAccess } from '../runtime/access.js';
import { findEarlierTry, requireQuotable } from '../messageStore/messages.js';
import { requireSeat, requireWritable } from '../messageStore/membership.js';
import { toMessage } from '../messageStore/shapes.js';
import { createTextStore } from './storeTexts.js';
import { createTextBatches } from './textBatches.js';

const MAX_TRIES = 3;

/** `sendText(claims, { meetupId, text, clientId, replyToId? })` stores, announces and returns a message. */
export function createTextSender(services) {
  const { db, clock, authorize, realtime } = services;
  const store = createTextBatches(createTextStore(services));

  /**
   * The batch only says no. This finds the earlier try, or throws the reason. It returns null when
   * the reason is gone by now, as for a send that raced with its sender's join.
   */
  async function explainUnstored(claims, send) {
    const viewer = await authorize(claims, 'member');
    const seat = await requireSeat(db, send.meetupId, send.senderId);
    const earlier = await findEarlierTry(db, send, 'text');
    if (earlier) {
      // Its announcement may have died with its node. A second one would show twice in a simple
      // client, so members are only told to look.
      realtime.emitTo(seat.memberIds, 'meetup:touched', { meetupId: send.meetupId });
      return toMessage(earlier);
    }
    requireAccess('active', viewer, clock.now());
    requireWritable(seat, clock.now());
    await requireQuotable(db, send);
    return null;
  }

  return async (claims, written) => {
    const send = { senderId: claims.sub, sessionId: claims.sid, ...written };
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const stored = await store(send);
      if (stored) {
        realtime.emitTo(stored.recipients, 'message:new', stored.message);
        return stored.message;
      }
      const earlier = await explainUnstored(claims, send);
      if (earlier) return earlier;
    }
    throw new Error('The database keeps refusing a send that the rules allow.');
  };
}
