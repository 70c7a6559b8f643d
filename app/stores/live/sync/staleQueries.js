import { partialMatchKey } from '@tanstack/query-core';

// Which queries a change makes stale, as the starts of their keys. What the phone already has is
// left out.

export const ME = ['me'];
const MY_MEETUPS = ['myMeetups'];
// A detail says whether the member can join, which follows from the account.
const DETAILS = ['meetup'];
// Updates, and the reminders of the member's meetups.
export const INBOX = ['notifications'];
const PAST_MEETUPS = [['attendance'], ['leftMeetups']];

/** The list of the account that holds a meetup, by the member's state in it. */
export const MEETUP_LISTS = { joined: 'activeMeetupIds', pending: 'pendingMeetupIds' };

// While it is being fetched, an older answer may still replace it.
const settledMe = (cache) =>
  cache.isFetching({ queryKey: ME }) ? undefined : cache.getQueryData(ME);

const detailOf = (cache, meetupId) => cache.getQueryData([...DETAILS, meetupId]);

const isAmongMine = (cache, meetupId) =>
  cache
    .getQueriesData({ queryKey: MY_MEETUPS })
    .some(([, list]) => list?.pages?.some(({ items }) => items.some(({ id }) => id === meetupId)));

/** By the `changed` of `account:changed`. */
const ACCOUNT_REFRESHES = {
  // No screen shows the language, which is the other value that can come.
  settings: ({ values: { notificationSettings = {} } }, cache) =>
    partialMatchKey(settledMe(cache)?.notificationSettings, notificationSettings) ? [] : [ME],
  profile: () => [ME, DETAILS],
  neighborhoods: () => [ME, DETAILS],
  attendance: () => [['attendance']],
  blocks: () => [ME, DETAILS, ['blocks'], ['user'], INBOX, ...PAST_MEETUPS],
  meetups({ meetupId, state }, cache) {
    const details = cache.getQueryCache().findAll({ queryKey: DETAILS });
    const isKnown = ([, id]) =>
      id === meetupId && state && detailOf(cache, id)?.viewer.state === state;
    const isInAccount = settledMe(cache)?.[MEETUP_LISTS[state]]?.includes(meetupId);
    return [
      ...(isInAccount ? [] : [ME]),
      MY_MEETUPS,
      INBOX,
      ...PAST_MEETUPS,
      ...details.map(({ queryKey }) => queryKey).filter((k) => !isKnown(k)),
    ];
  },
};

export const afterAccountChange = (change, cache) =>
  ACCOUNT_REFRESHES[change.changed]?.(change, cache) ?? [ME, MY_MEETUPS, DETAILS, INBOX];

export function afterTouch({ meetupId, version }, cache) {
  const me = cache.getQueryData(ME);
  const detail = detailOf(cache, meetupId);
  // The account lists no meetup that is over, and with no detail the phone is not just watching.
  const isMember =
    me?.activeMeetupIds.includes(meetupId) || !detail || detail.viewer.state === 'joined';
  // A guest's own join comes as `account:changed` too. Fetching for both would be twice.
  const isOwnJoin =
    detail?.version === version &&
    detail?.participants?.at(-1)?.id === me?.id &&
    detail?.hostId !== me?.id;
  return [
    // Without a version, what changed is not the meetup's own row: a request, or a profile.
    detail?.version >= version ? [...DETAILS, meetupId, 'requests'] : [...DETAILS, meetupId],
    ...(isAmongMine(cache, meetupId) ? [MY_MEETUPS] : []),
    ...(isMember && !isOwnJoin ? [INBOX] : []),
  ];
}

/** The lists take the change itself. A block or an unblock also closes or opens a detail. */
export function afterListChange({ id, status }, cache) {
  const detail = cache.getQueryState([...DETAILS, id]);
  return detail && (status === 'hidden' || detail.error) ? [[...DETAILS, id]] : [];
}
