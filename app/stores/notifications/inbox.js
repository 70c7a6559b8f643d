import { InfiniteQueryObserver, useInfiniteQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { DAY_MS } from '../../../rules/time.js';
import { fetchNotifications } from '../../api/notifications';
import { queryClient } from '../queryClient';
import { isKnownKind } from './notices';
import { createInboxOverlay } from './sync/inboxOverlay.js';

export const INBOX_KEY = ['notifications'];

/**
 * The server's notifications (`items`, newest first) with what has happened since they were
 * fetched, and the member's coming meetups (`agenda`). That is null until the first answer.
 */
export const useInbox = create(() => ({ items: [], agenda: null }));

let overlay = createInboxOverlay();

const inboxQuery = {
  queryKey: INBOX_KEY,
  async queryFn({ pageParam, signal }) {
    const heardSince = overlay.follow();
    return { ...(await fetchNotifications(pageParam, signal)), heardSince };
  },
  initialPageParam: undefined,
  getNextPageParam: (page) => page.next,
  // The catch-up makes the first fetch too, once the socket listens.
  initialData: { pages: [{ items: [], next: null }], pageParams: [undefined] },
  staleTime: DAY_MS,
};

function publish() {
  const pages = queryClient.getQueryData(INBOX_KEY)?.pages ?? [];
  const items = overlay.itemsOf(pages).filter(isKnownKind);
  useInbox.setState({ items, agenda: pages[0]?.agenda ?? null });
}

const publishing = (change) => (value) => {
  overlay[change](value);
  publish();
};

/** Takes a notification that came live. */
export const addToInbox = publishing('hear');
export const showAsRead = publishing('read');
export const withdrawFromInbox = publishing('withdraw');

/** Forgets what came live. */
export const resetInbox = () => (overlay = createInboxOverlay());

/** Keeps `useInbox` equal to its query, which `stores/live` fetches and refreshes. */
export function followInbox() {
  const observer = new InfiniteQueryObserver(queryClient, {
    ...inboxQuery,
    notifyOnChangeProps: ['data'],
  });
  const stop = observer.subscribe(publish);
  return () => {
    stop();
    // Its pages count by this overlay, and the next observer would hear nothing of equal ones.
    queryClient.removeQueries({ queryKey: INBOX_KEY });
    resetInbox();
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
