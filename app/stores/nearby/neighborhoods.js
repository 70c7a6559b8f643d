import { useMutation } from '@tanstack/react-query';
import { deleteNeighborhood, postNeighborhood } from '../../api/neighborhoods';
import { fixProblem } from './verification';
import { refreshAccount } from '../live/accountChanges';
import { useOnline } from '../live/connection';
import { isCurrent, locate, useLocation } from './location';
import { refreshServerConfig } from '../serverConfig';
import { showError } from '../toast';

/** What stands between the user and verifying the current dong: a key of `nearby.problems`. */
export function useVerificationProblem() {
  const { fix, failure } = useLocation();
  const online = useOnline();
  return failure ?? (online ? fix && fixProblem(fix) : 'offline');
}

const refreshNeighborhoods = () => refreshAccount({ changed: 'neighborhoods' });

/** Resolves to whether it verified: a screen left open reads again, and may find another place. */
async function verify({ code, replace }) {
  const shown = useLocation.getState().fix;
  if (!shown || !isCurrent(shown)) await locate({ ask: true });
  const { fix, dong } = useLocation.getState();
  if (dong?.code !== code || fixProblem(fix)) return false;
  await postNeighborhood({ code, part: dong.part, accuracyM: Math.ceil(fix.accuracyM), replace });
  await refreshNeighborhoods();
  return true;
}

// The dong or its part is from an older edition. Hearing of the new one finds the dong again.
const takeUpNewEdition = ({ code }) =>
  code === 'dong_not_found' && refreshServerConfig().catch(() => {});

/** A mutation that takes `{ code, replace? }`. */
export const useVerify = () => useMutation({ mutationFn: verify, onError: takeUpNewEdition });

export const useRemoveNeighborhood = () =>
  useMutation({
    mutationFn: deleteNeighborhood,
    onSuccess: refreshNeighborhoods,
    onError: showError,
  });
