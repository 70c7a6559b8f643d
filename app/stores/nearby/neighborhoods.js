import { useMutation } from '@tanstack/react-query';
import { recoverLostAnswer } from '../../api/lostAnswer';
import { deleteNeighborhood, postNeighborhood } from '../../api/neighborhoods';
import { fixProblem } from './verification';
import { refreshAccount } from '../live/accountChanges';
import { useOnline } from '../live/connection';
import { isCurrent, locate, useLocation } from './location';
import { refreshServerConfig } from '../serverConfig';
import { useSession } from '../session/session';
import { showError } from '../toast';

/** What stands between the user and verifying the current dong: a key of `nearby.problems`. */
export function useVerificationProblem() {
  const { fix, failure } = useLocation();
  const online = useOnline();
  return failure ?? (online ? fix && fixProblem(fix) : 'offline');
}

const heldNeighborhood = (code) =>
  useSession.getState().me?.neighborhoods.find((one) => one.code === code);

/** Awaits a write and refetches. If its answer is lost, `isDone(neighborhood)` says if it arrived. */
export async function changeNeighborhood(code, request, isDone) {
  const refresh = () => refreshAccount({ changed: 'neighborhoods' });
  await recoverLostAnswer(request.then(refresh), async () => {
    await refresh();
    return isDone(heldNeighborhood(code));
  });
}

/** Resolves to whether it verified: a screen left open reads again, and may find another place. */
async function verify({ code, part, replace }) {
  const shown = useLocation.getState().fix;
  if (!shown || !isCurrent(shown)) await locate({ ask: true });
  const { fix, dong } = useLocation.getState();
  if (dong?.code !== code || dong.part !== part || fixProblem(fix)) return false;
  const before = heldNeighborhood(code)?.verifiedAt;
  await changeNeighborhood(
    code,
    postNeighborhood({ code, part, accuracyM: Math.ceil(fix.accuracyM), replace }),
    (held) => held && held.verifiedAt !== before
  );
  return true;
}

// The dong or its part is from an older edition. Hearing of the new one finds the dong again.
const takeUpNewEdition = ({ code }) =>
  code === 'dong_not_found' && refreshServerConfig().catch(() => {});

/** A mutation that takes `{ code, part?, replace? }`. */
export const useVerify = () => useMutation({ mutationFn: verify, onError: takeUpNewEdition });

export const useRemoveNeighborhood = () =>
  useMutation({
    mutationFn: (code) => changeNeighborhood(code, deleteNeighborhood(code), (held) => !held),
    onError: showError,
  });
