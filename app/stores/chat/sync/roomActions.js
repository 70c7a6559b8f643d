import { isWithheld } from '../../../../rules/chat.js';
import { recoverLostAnswer } from '../../../api/lostAnswer.js';
import { roomMap } from './state.js';

/** What a member does by HTTP. Each resolves once the state shows it, or rejects with the refusal. */
export function createRoomActions({ store, api, newId, userId }, { hearMessage, refreshChat }) {
  const reacting = roomMap(store, 'reacting');
  const chats = roomMap(store, 'chats');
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

  /** For a lost answer, `find` looks for the outcome in the chat as it is now. */
  const orFromChat = (meetupId, request, find) =>
    recoverLostAnswer(andRefresh(meetupId, request), async () => {
      await refreshChat(meetupId);
      return find(chats.get(meetupId));
    });

  /** The same for a change to one message, which `isDone` recognises. */
  const orFromMessage = (meetupId, messageId, request, isDone) =>
    andHear(
      recoverLostAnswer(request, async () =>
        (await api.fetchQuotes(meetupId, [messageId])).items.find(isDone)
      )
    );

  const ending = (action, state) => (meetupId, messageId) => {
    const request = api.endProposal(meetupId, messageId, action);
    const isDone = ({ data }) => data?.state === state;
    return andRefresh(meetupId, orFromMessage(meetupId, messageId, request, isDone));
  };

  return {
    setReply: (meetupId, messageId) =>
      roomMap(store, 'replies').set(meetupId, messageId ?? undefined),
    setMuted: (meetupId, muted) =>
      orFromChat(meetupId, api.setMuted(meetupId, muted), (chat) => chat.muted === muted),
    setArrival: (meetupId, arrival) =>
      orFromChat(meetupId, api.setArrival(meetupId, arrival), ({ members }) =>
        members.some((member) => member.id === userId && member.arrival === arrival)
      ),
    /** `sourceId` names the message that the note was made from. */
    setNote: (meetupId, note, sourceId) =>
      orFromChat(
        meetupId,
        api.setNote(meetupId, note, sourceId),
        ({ meetup }) => meetup.note === note
      ),
    takeBack: (meetupId, messageId) =>
      orFromMessage(meetupId, messageId, api.takeBack(meetupId, messageId), isWithheld),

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
      const { clientId } = unconfirmed;
      const request = andHear(api.propose(meetupId, { ...plan, clientId }));
      const message = await orFromChat(meetupId, request, ({ proposals }) =>
        proposals.find((proposal) => proposal.clientId === clientId)
      );
      unconfirmed = null;
      return message;
    },

    vote: (meetupId, messageId, vote) =>
      orFromChat(meetupId, andHear(api.vote(meetupId, messageId, vote)), ({ proposals }) =>
        proposals.find(({ id, data }) => id === messageId && (data.votes[userId] ?? null) === vote)
      ),
    confirm: ending('confirm', 'confirmed'),
    decline: ending('decline', 'declined'),
    withdraw: ending('withdraw', 'withdrawn'),
  };
}
