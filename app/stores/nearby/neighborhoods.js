import { useMutation } from '@tanstack/react-query';
import { deleteNeighborhood, postNeighborhood } from '../../api/neighborhoods';
import { fixProblem } from './verification';
import { useOnline } from '../live/connection';
import { isCurrent, locate, useLocation } from './location';
import { queryClient } from '../queryClient';
import { refreshMe } from '../session/session';
import { refreshServerConfig } from '../serverConfig';
import { showError } from '../toast';

/** What stands between the user and verifying the current dong: a key of `nearby.problems`. */
export function useVerificationProblem() {
  const { fix, failure } = useLocation();
  const online = useOnline();
  return failure ?? (online ? fix && fixProblem(fix) : 'offline');
}

// Who may join what follows from the neighborhoods, so whatever was fetched may be out of date.
async function refreshAccount() {
  await refreshMe();
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'boundaries' });
}

/** Resolves to whether it verified: a screen left open reads again, and may find another place. */
async function verify({ code, replace }) {
  const shown = useLocation.getState().fix;
  if (!shown || !isCurrent(shown)) await locate({ ask: true });
  const { fix, dong } = useLocation.getState();
  if (dong?.code !== code || fixProblem(fix)) return false;
  await postNeighborhood({ code, part: dong.part, accuracyM: Math.ceil(fix.accuracyM), replace });
  await refreshAccount();
  return true;
}

// The dong or its part is from an older edition. Hearing of the new one finds the dong again.
const takeUpNewEdition = ({ code }) =>
  code === 'dong_not_found' && refreshServerConfig().catch(() => {});

/** A mutation that takes `{ code, replace? }`. */
export const useVerify = () => useMutation({ mutationFn: verify, onError: takeUpNewEdition });

export const useRemoveNeighborhood = () =>
  useMutation({ mutationFn: deleteNeighborhood, onSuccess: refreshAccount, onError: showError });
