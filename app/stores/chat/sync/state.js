export const EMPTY_STATE = {
  chats: {},
  listStatus: 'loading',
  hasMoreChats: false,
  gone: {},
  histories: {},
  outbox: {},
  drafts: {},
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
