import { useMutation, useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { recoverLostAnswer } from '../../api/lostAnswer';
import { blockUser, fetchBlockedUsers, unblockUser } from '../../api/safety';
import { refreshAccount } from '../live/accountChanges';
import { editMe, useSession } from '../session/session';
import { showError } from '../toast';

/** `ids` is `me.blockedIds` as a Set. It is replaced only when that changes. */
export const useBlocks = create(() => ({ ids: new Set(useSession.getState().me?.blockedIds) }));
export const useBlockedIds = () => useBlocks((blocks) => blocks.ids);

useSession.subscribe(({ me }, before) => {
  if (me?.blockedIds !== before.me?.blockedIds)
    useBlocks.setState({ ids: new Set(me?.blockedIds) });
});

/** Calls `handler` when the member blocks or unblocks someone. Returns the function that stops. */
export const onBlocksChanged = (handler) => useBlocks.subscribe(() => handler());

/** Their names and photos, for the screen that lists them. */
export const useBlockedUsers = () => useQuery({ queryKey: ['blocks'], queryFn: fetchBlockedUsers });

export async function setBlocked({ userId, blocked }) {
  const isDone = async () =>
    blocked === (await fetchBlockedUsers()).some(({ id }) => id === userId);
  await recoverLostAnswer((blocked ? blockUser : unblockUser)(userId), isDone);
  const others = [...useBlocks.getState().ids].filter((id) => id !== userId);
  editMe({ blockedIds: blocked ? [...others, userId].sort() : others });
  refreshAccount({ changed: 'blocks' });
}

/** A mutation that takes the person's id. */
export const useUnblock = () =>
  useMutation({
    mutationFn: (userId) => setBlocked({ userId, blocked: false }),
    onError: showError,
  });
