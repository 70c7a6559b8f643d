import { jwtDecode } from 'jwt-decode';
import { getToken, setToken } from '../../api/client';
import * as sessionApi from '../../api/session';
import { migrateStorage } from '../../caching/migration.js';
import {
  accountStorage,
  eraseAccountStorage,
  publicStorage,
  reopenAccountStorage,
} from '../../caching/storage';
import { forgetOpenedLink } from '../../device/openedLink';
import { tokenStore } from '../../device/tokenStore';
import { errorText } from '../../utils/errors';
import { ME } from '../live/sync/staleQueries.js';
import { queryClient } from '../queryClient';
import { hideToast, showError, showToast } from '../toast';
import { followMe, meQuery, stopFollowingMe } from './followMe';
import { adoptToken, refreshMe, useSession } from './session';

// How a session begins and ends.

const EXPIRED_ACCOUNT = 'expiredAccount';

const { getState, setState } = useSession;

/** Opens with the stored token and the cached `me`, without waiting for the network. */
export async function restoreSession() {
  try {
    const token = await tokenStore.read();
    if (!token) return setState({ phase: 'signedOut' });
    adoptToken(token);
  } catch {
    // The keychain can hold what it cannot decrypt, after a restore from backup.
    return setState({ phase: 'signedOut' });
  }
  const storage = accountStorage(getState().accountId);
  await migrateStorage(storage);
  const me = await storage.get('me').catch(() => null);
  followMe(me);
  if (me) await refreshMe();
}

export const { requestCode } = sessionApi;

/** The screen that was open when a session expired waits for that account, and for no other. */
async function forgetAnotherAccountsScreen() {
  const expiredId = await publicStorage.get(EXPIRED_ACCOUNT);
  if (!expiredId) return;
  if (expiredId !== getState().accountId) forgetOpenedLink();
  await publicStorage.set(EXPIRED_ACCOUNT, null);
}

/** `attempt` has a `clientId`, and for an account that was long unused, `birthDate` or `startAfresh`. */
export async function signIn(phone, code, attempt) {
  const { token, needsProfile } = await sessionApi.createSession(phone, code, attempt);
  adoptToken(token);
  await forgetAnotherAccountsScreen().catch(() => {});
  reopenAccountStorage(getState().accountId);
  await tokenStore.write(token);
  await migrateStorage(accountStorage(getState().accountId));
  if (needsProfile) {
    queryClient.setQueryData(ME, null);
    setState({ phase: 'needsProfile' });
  }
  followMe();
  if (needsProfile) return;
  await queryClient.prefetchQuery(meQuery);
  // The code is used up, so a failed fetch waits for the connection instead of asking for another.
  if (getState().accountId && !getState().me) setState({ phase: 'starting' });
}

/** The claims of a token that another tab has stored, and that outlives this tab's own. */
function laterSignIn({ hasExpired }) {
  const other = tokenStore.otherThan(getToken());
  const claims = other && jwtDecode(other);
  return claims && (hasExpired || claims.sid !== jwtDecode(getToken()).sid) ? claims : null;
}

async function closeSession({ keepData }) {
  const { accountId } = getState();
  if (!accountId) return;
  const later = laterSignIn({ hasExpired: keepData });
  stopFollowingMe();
  setToken(null);
  setState({ ...useSession.getInitialState(), phase: 'signedOut' });
  queryClient.clear();
  if (!keepData) forgetOpenedLink();
  if (later?.sub === accountId) return;
  try {
    await (keepData
      ? publicStorage.set(EXPIRED_ACCOUNT, accountId)
      : eraseAccountStorage(accountId));
  } finally {
    // Last: after a kill, the token that is left leads the next launch to the data that is left.
    if (!later) await tokenStore.erase();
  }
}

/** The phone signs out at once, and does not wait to hear whether the server revoked the token. */
export function signOut() {
  hideToast();
  const token = getToken();
  const closing = closeSession({ keepData: false });
  if (token) sessionApi.revokeToken(token).catch(() => {});
  return closing;
}

/** The server ended the session. After mere expiry, drafts and the outbox wait for a sign-in. */
export function endSession(code) {
  // Only its owner can delete an account, so that is a confirmation, not an error.
  const announce = code === 'account_deleted' ? () => showToast(errorText(code)) : showError;
  if (getState().accountId) announce(code);
  return closeSession({ keepData: code === 'session_expired' });
}
