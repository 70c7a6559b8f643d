/** Maps are by meetup, unless they say otherwise. Whatever did not change keeps its identity. */
export const EMPTY_STATE = {
  chats: {},
  // 'loading' while nothing is cached or fetched, 'error' if that fetch failed, and else 'ready'.
  listStatus: 'loading',
  hasMoreChats: false,
  // True where the server said that this user is not a member.
  gone: {},
  histories: {},
  // Messages without `id` or `seq`, with `delivery` ('sending' or 'failed') and `errorCode`.
  outbox: {},
  // By `clientId`.
  uploads: {},
  drafts: {},
  // The id of the message that a draft answers.
  replies: {},
  quotes: {},
  // By message: the user's own reaction, until the server has answered.
  reacting: {},
  typing: {},
};

/** Reads and writes one of the state's maps by meetup. Setting undefined removes the room. */
export function roomMap(store, name) {
  const all = () => store.getState()[name];
  return {
    all,
    get: (meetupId) => all()[meetupId],
    set(meetupId, value) {
      const { [meetupId]: before, ...others } = all();
      if (value === before) return;
      store.setState({ [name]: value === undefined ? others : { ...all(), [meetupId]: value } });
    },
  };
}
