import { useMutation, useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { blockUser, fetchBlockedUsers, unblockUser } from '../../api/safety';
import { listenToSocket } from '../../api/socket';
import { accountStorage } from '../../caching/storage';
import { onBackOnline } from '../live/connection';
import { queryClient } from '../queryClient';
import { refreshMe } from '../session/session';
import { showError } from '../toast';

const blockedUsersQuery = { queryKey: ['blocks'], queryFn: loadBlockedUsers };

/** `ids` is the Set of people whom the member has blocked. It is replaced only when it changes. */
export const useBlocks = create(() => ({ ids: new Set() }));
export const useBlockedIds = () => useBlocks((blocks) => blocks.ids);
export const useBlockedUsers = () => useQuery(blockedUsersQuery);

/** Calls `handler` when the member blocks or unblocks someone. Returns the function that stops. */
export const onBlocksChanged = (handler) => useBlocks.subscribe(() => handler());

function setIds(next) {
  const { ids } = useBlocks.getState();
  if (next.length === ids.size && next.every((id) => ids.has(id))) return;
  useBlocks.setState({ ids: new Set(next) });
}

async function loadBlockedUsers({ signal }) {
  const people = await fetchBlockedUsers();
  if (!signal.aborted) setIds(people.map((person) => person.id));
  return people;
}

async function refreshBlocks() {
  await queryClient.cancelQueries(blockedUsersQuery);
  await queryClient.prefetchQuery(blockedUsersQuery);
}

async function setBlocked({ userId, blocked }) {
  await (blocked ? blockUser : unblockUser)(userId);
  const others = [...useBlocks.getState().ids].filter((id) => id !== userId);
  setIds(blocked ? [...others, userId] : others);
  // A block can hide meetups and end a participation, so whatever was fetched may be out of date.
  queryClient.invalidateQueries();
  refreshMe();
}

/** A mutation that takes `{ userId, blocked }`. */
export const useSetBlocked = () => useMutation({ mutationFn: setBlocked, onError: showError });

/** The ids are kept on disk, so that a cached chat opens with blocked messages collapsed. */
export function startBlocks(accountId) {
  const storage = accountStorage(accountId);
  let running = true;
  storage.get('blockedIds').then((ids) => {
    if (running && ids && !queryClient.getQueryData(blockedUsersQuery.queryKey)) setIds(ids);
  });

  const stops = [
    useBlocks.subscribe(({ ids }) => storage.set('blockedIds', [...ids])),
    onBackOnline(refreshBlocks),
    listenToSocket({
      connect: refreshBlocks,
      resync: refreshBlocks,
      'account:changed': refreshBlocks,
    }),
  ];
  return () => {
    running = false;
    stops.forEach((stop) => stop());
    setIds([]);
  };
}
