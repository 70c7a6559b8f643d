import { roomMap } from './state.js';

/** What a member does by HTTP. Each resolves once the state shows it, or rejects with the refusal. */
export function createRoomActions({ store, api, newId }, { hearMessage, refreshChat }) {
  const reacting = roomMap(store, 'reacting');
  let unconfirmed = null;

  async function andHear(request) {
    const message = await request;
    hearMessage(message);
    return message;
  }

  async function andRefresh(meetupId, request) {
    const reply = await request;
    await refreshChat(meetupId);
    return reply;
  }

  const ending = (action) => (meetupId, messageId) =>
    andRefresh(meetupId, andHear(api.endProposal(meetupId, messageId, action)));

  return {
    setMuted: (meetupId, muted) => andRefresh(meetupId, api.setMuted(meetupId, muted)),
    setArrival: (meetupId, arrival) => andRefresh(meetupId, api.setArrival(meetupId, arrival)),
    setNote: (meetupId, note) => andRefresh(meetupId, api.setNote(meetupId, note)),
    takeBack: (meetupId, messageId) => andHear(api.takeBack(meetupId, messageId)),

    /** `state.reacting` shows it meanwhile. It waits for the one before, so the last tap wins. */
    async react(meetupId, messageId, emoji) {
      const send = () => andHear(api.react(meetupId, messageId, emoji));
      const request = reacting.get(messageId)?.request.then(send, send) ?? send();
      reacting.set(messageId, { meetupId, emoji, request });
      try {
        return await request;
      } finally {
        if (reacting.get(messageId)?.request === request) reacting.set(messageId, undefined);
      }
    },

    async propose(meetupId, plan) {
      // The same plan again is a retry, whose first try may have been stored.
      const key = JSON.stringify([meetupId, plan]);
      if (unconfirmed?.key !== key) unconfirmed = { key, clientId: newId() };
      const proposal = { ...plan, clientId: unconfirmed.clientId };
      const message = await andRefresh(meetupId, andHear(api.propose(meetupId, proposal)));
      unconfirmed = null;
      return message;
    },

    vote: (meetupId, messageId, vote) =>
      andRefresh(meetupId, andHear(api.vote(meetupId, messageId, vote))),
    confirm: ending('confirm'),
    decline: ending('decline'),
    withdraw: ending('withdraw'),
  };
}
