import { createStore } from 'zustand/vanilla';
import { isTemporary } from '../../../api/retry.js';

/** What the phone wants to hear of: the dongs that it lists, and the meetup or profile on top. */
export const createWatched = () => createStore(() => ({ areas: [], meetupId: null, userId: null }));

const EVENTS = { areas: 'watch_areas', meetupId: 'watch_meetup', userId: 'watch_user' };

/** Keeps the socket's subscriptions equal to `watched`. */
export function createWatching({ api, watched }) {
  // By field: `{ value, failure }`, where `failure` is the promise of the server's answer.
  let sent = {};

  function send(field) {
    const value = watched.getState()[field];
    // A new connection watches nothing.
    if (!sent[field] && !value?.length) return undefined;
    const mine = { value, failure: api.watch(EVENTS[field], { [field]: value }) };
    sent[field] = mine;
    mine.failure.then((failure) => failure && (mine.value = undefined));
    return mine.failure;
  }

  const renew = (field) =>
    sent[field]?.value === watched.getState()[field] ? sent[field].failure : send(field);

  return {
    /** Sends what the server has not agreed to. Resolves to a failure worth another try, if any. */
    renew: async () => (await Promise.all(Object.keys(EVENTS).map(renew))).find(isTemporary),
    // The server refuses to watch a meetup that is withheld, and one that changes may be back.
    hearChange: (meetupId) => meetupId === watched.getState().meetupId && renew('meetupId'),
    forget: () => (sent = {}),
  };
}
