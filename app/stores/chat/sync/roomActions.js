/** What a member does by HTTP. Each resolves once the state shows it, or rejects with the refusal. */
export function createRoomActions({ http, newId }, { hearMessage, refreshChat }) {
  let unconfirmed = null;

  async function andRefresh(meetupId, request) {
    const { data } = await request;
    if (data.changeSeq) hearMessage(data);
    await refreshChat(meetupId);
    return data;
  }

  const proposalPath = (meetupId, messageId) => `/meetups/${meetupId}/proposals/${messageId}`;

  return {
    setMuted: (meetupId, muted) =>
      andRefresh(meetupId, http.patch(`/chats/${meetupId}`, { muted })),

    setArrival: (meetupId, arrival) =>
      andRefresh(meetupId, http.put(`/chats/${meetupId}/arrival`, { arrival })),

    async propose(meetupId, plan) {
      // The same plan again is a retry, whose first try may have been stored.
      const key = JSON.stringify([meetupId, plan]);
      if (unconfirmed?.key !== key) unconfirmed = { key, clientId: newId() };
      const body = { ...plan, clientId: unconfirmed.clientId };
      const message = await andRefresh(meetupId, http.post(`/meetups/${meetupId}/proposals`, body));
      unconfirmed = null;
      return message;
    },

    vote: (meetupId, messageId, vote) =>
      andRefresh(meetupId, http.put(`${proposalPath(meetupId, messageId)}/vote`, { vote })),

    confirm: (meetupId, messageId) =>
      andRefresh(meetupId, http.post(`${proposalPath(meetupId, messageId)}/confirm`)),
  };
}
