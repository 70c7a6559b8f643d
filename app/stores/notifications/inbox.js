import { InfiniteQueryObserver, useInfiniteQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { topicOf } from '../../../rules/notifications.js';
import { DAY_MS } from '../../../rules/time.js';
import { fetchNotifications } from '../../api/notifications';
import { queryClient } from '../queryClient';
import { isKnownKind } from './notices';

export const INBOX_KEY = ['notifications'];

/**
 * The server's notifications (`items`, newest first) with what has happened since they were
 * fetched, and the member's coming meetups (`agenda`). That is null until the first answer.
 */
export const useInbox = create(() => ({ items: [], agenda: null }));

// An answer may have been under way when these happened, so they are laid over it.
const nothingYet = () => ({ heard: [], readIds: new Set(), withdrawnIds: new Set() });
let since = nothingYet();
let heardCount = 0;

const inboxQuery = {
  queryKey: INBOX_KEY,
  async queryFn({ pageParam, signal }) {
    const heardBefore = heardCount;
    return { ...(await fetchNotifications(pageParam, signal)), heardBefore };
  },
  initialPageParam: undefined,
  getNextPageParam: (page) => page.next,
  // The catch-up makes the first fetch too, once the socket listens.
  initialData: { pages: [{ items: [], next: null }], pageParams: [undefined] },
  staleTime: DAY_MS,
};

function publish() {
  const pages = queryClient.getQueryData(INBOX_KEY)?.pages ?? [];
  const { heardBefore = 0, agenda = null } = pages[0] ?? {};
  since.heard = since.heard.filter(({ position }) => position > heardBefore);
  const latest = new Map();
  for (const one of [...since.heard, ...pages.flatMap((page) => page.items)]) {
    if (!isKnownKind(one) || since.withdrawnIds.has(one.id) || latest.has(topicOf(one))) continue;
    latest.set(topicOf(one), since.readIds.has(one.id) ? { ...one, read: true } : one);
  }
  useInbox.setState({ items: [...latest.values()], agenda });
}

/** Takes a notification that came live. */
export function addToInbox(notification) {
  since.heard.unshift({ ...notification, position: ++heardCount });
  publish();
}

function remember(ids, newIds) {
  newIds.forEach((id) => ids.add(id));
  publish();
}

export const showAsRead = (ids) => remember(since.readIds, ids);
export const withdrawFromInbox = (id) => remember(since.withdrawnIds, [id]);

/** Keeps `useInbox` equal to its query, which `stores/live` fetches and refreshes. */
export function followInbox() {
  const observer = new InfiniteQueryObserver(queryClient, {
    ...inboxQuery,
    notifyOnChangeProps: ['data'],
  });
  const stop = observer.subscribe(publish);
  return () => {
    stop();
    since = nothingYet();
    useInbox.setState(useInbox.getInitialState());
  };
}

/** For the screen that pages through it. */
export const useInboxQuery = () => useInfiniteQuery(inboxQuery);

/** Or each refresh would fetch again every page that was ever scrolled to. */
export function dropOlderPages() {
  queryClient.setQueryData(
    INBOX_KEY,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
  );
}

/** Messages have their own list and count, in Chats. */
export const isUpdate = ({ kind }) => kind !== 'chat_message';

/** A join request counts until it is answered, whether or not its notification was read. */
export const useBellCount = () =>
  useInbox(
    ({ items, agenda }) =>
      items.filter((one) => isUpdate(one) && !one.read && one.kind !== 'join_requested').length +
      (agenda ?? []).reduce((sum, { waitingCount }) => sum + waitingCount, 0)
  );

export const useWaitingCount = (meetupId) =>
  useInbox(({ agenda }) => agenda?.find((one) => one.meetupId === meetupId)?.waitingCount ?? 0);
