import { QueryObserver } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { DAY_MS } from '../../../rules/time.js';
import { getToken, setToken } from '../../api/client';
import * as sessionApi from '../../api/session';
import {
  accountStorage,
  eraseAccountStorage,
  publicStorage,
  reopenAccountStorage,
} from '../../caching/storage';
import { forgetOpenedLink } from '../../device/openedLink';
import { tokenStore } from '../../device/tokenStore';
import { errorText } from '../../utils/errors';
import { serverNow } from '../clock';
import { queryClient, refresh } from '../queryClient';
import { hideToast, showError, showToast } from '../toast';

// A token lasts 30 days, so this renews it about once for each day of use.
const RENEW_WITHIN_MS = 29 * DAY_MS;
const ME = ['me'];
const EXPIRED_ACCOUNT = 'expiredAccount';

const nobody = {
  accountId: null,
  role: null,
  expiresAt: null,
  me: null,
  error: null,
};

/**
 * `phase` is starting, signedOut, needsProfile or member. `me` mirrors the query of GET /api/me
 * for a member, and `error` is why it could not be fetched. `role` comes from the token.
 */
export const useSession = create(() => ({ ...nobody, phase: 'starting' }));
export const useMe = () => useSession((session) => session.me);
export const useIsModerator = () => useSession((session) => session.role === 'moderator');

const { getState, setState } = useSession;

function adoptToken(token) {
  const { sub, role, exp } = jwtDecode(token);
  setToken(token);
  setState({ accountId: sub, role, expiresAt: exp * 1000 });
}

let renewing = null;

async function renewTokenIfDue() {
  const { me, role, expiresAt } = getState();
  if (me.role === role && expiresAt - serverNow() > RENEW_WITHIN_MS) return;
  const token = await sessionApi.renewToken();
  adoptToken(token);
  await tokenStore.write(token);
}

const meQuery = {
  queryKey: ME,
  // Null until there is a profile.
  queryFn: () =>
    sessionApi.fetchMe().catch((error) => {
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
  renewing ??= renewTokenIfDue()
    .catch(() => {})
    .finally(() => (renewing = null));
}

let stopFollowingMe;

/** Keeps `me` equal to its query, which starts from `known` or else is fetched. */
export function followMe(known) {
  stopFollowingMe?.();
  if (known) setState({ me: queryClient.setQueryData(ME, known), phase: 'member' });
  const observer = new QueryObserver(queryClient, meQuery);
  stopFollowingMe = observer.subscribe(mirrorMe);
}

/** Never rejects: on a failure the last `me` stays, and it is fetched again later. */
export const refreshMe = () => refresh(ME);

/** Takes the account as the server has just sent it. */
export const adoptMe = (me) => queryClient.setQueryData(ME, me);

/** Shows at once what the server has just agreed to. */
export const editMe = (changes) =>
  queryClient.setQueryData(ME, (me) => me && { ...me, ...changes });

async function readStoredMe(accountId) {
  const storage = accountStorage(accountId);
  const me = await storage.get('me');
  // 0.1 stored the blocks apart.
  return me && { blockedIds: (await storage.get('blockedIds')) ?? [], ...me };
}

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
  const me = await readStoredMe(getState().accountId).catch(() => null);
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

/** `answer` is `{ birthDate }` or `{ startAfresh: true }`, for an account that was long unused. */
export async function signIn(phone, code, answer) {
  const { token, needsProfile } = await sessionApi.createSession(phone, code, answer);
  adoptToken(token);
  await forgetAnotherAccountsScreen().catch(() => {});
  reopenAccountStorage(getState().accountId);
  await tokenStore.write(token);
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
  stopFollowingMe?.();
  setToken(null);
  setState({ ...nobody, phase: 'signedOut' });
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
