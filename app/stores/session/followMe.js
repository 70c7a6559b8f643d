import { QueryObserver } from '@tanstack/react-query';
import { DAY_MS } from '../../../rules/time.js';
import { fetchMe, renewToken } from '../../api/session';
import { accountStorage } from '../../caching/storage';
import { tokenStore } from '../../device/tokenStore';
import { singleFlight } from '../../utils/singleFlight.js';
import { serverNow } from '../clock';
import { ME } from '../live/sync/staleQueries.js';
import { queryClient } from '../queryClient';
import { adoptToken, useSession } from './session';

// A token lasts 30 days, so this renews it about once for each day of use.
const RENEW_WITHIN_MS = 29 * DAY_MS;

const { getState, setState } = useSession;

const renewTokenIfDue = singleFlight(async () => {
  const { me, role, expiresAt } = getState();
  if (me.role === role && expiresAt - serverNow() > RENEW_WITHIN_MS) return;
  const token = await renewToken();
  adoptToken(token);
  await tokenStore.write(token);
});

export const meQuery = {
  queryKey: ME,
  // Null until there is a profile.
  queryFn: () =>
    fetchMe().catch((error) => {
      if (error.code !== 'profile_required') throw error;
      return null;
    }),
  staleTime: Infinity,
};

function mirrorMe({ data: me, error, isFetching }) {
  if (me === undefined) return isFetching || setState({ error });
  if (me === null) return setState({ phase: 'needsProfile' });
  if (me !== getState().me) {
    setState({ me, error: null, phase: 'member' });
    accountStorage(getState().accountId)
      .set('me', me)
      .catch(() => {});
  }
  if (error || isFetching) return;
  // If this fails, the next fetch of the account tries again.
  renewTokenIfDue().catch(() => {});
}

let unsubscribe;

export const stopFollowingMe = () => unsubscribe?.();

/** Keeps `me` equal to its query, which starts from `known` or else is fetched. */
export function followMe(known) {
  stopFollowingMe();
  if (known) setState({ me: queryClient.setQueryData(ME, known), phase: 'member' });
  const observer = new QueryObserver(queryClient, meQuery);
  unsubscribe = observer.subscribe(mirrorMe);
}
