import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { DAY_MS } from '../../../rules/time.js';
import { getToken, setToken } from '../../api/client';
import * as sessionApi from '../../api/session';
import { accountStorage, eraseAccountStorage, reopenAccountStorage } from '../../caching/storage';
import { forgetOpenedLink } from '../../device/openedLink';
import { tokenStore } from '../../device/tokenStore';
import { errorText } from '../../utils/errors';
import { serverNow } from '../clock';
import { queryClient } from '../queryClient';
import { showError, showToast } from '../toast';

// A token lasts 30 days, so this renews it about once for each day of use.
const RENEW_WITHIN_MS = 29 * DAY_MS;
const RETRY_MS = 5000;

const nobody = { accountId: null, role: null, expiresAt: null, me: null, justSignedUp: false };

/**
 * `phase` is starting, signedOut, needsProfile or member. `me` (GET /api/me) is set for a member.
 * `role` comes from the token. The actions are exported by name and are also in the state.
 */
export const useSession = create(() => ({ ...nobody, phase: 'starting', refreshMe, signOut }));
export const useMe = () => useSession((session) => session.me);
export const useIsModerator = () => useSession((session) => session.role === 'moderator');

const { getState, setState } = useSession;

function adoptToken(token) {
  const { sub, role, exp } = jwtDecode(token);
  setToken(token);
  setState({ accountId: sub, role, expiresAt: exp * 1000 });
}

async function renewTokenIfDue() {
  const { accountId, me, role, expiresAt } = getState();
  if (me.role === role && expiresAt - serverNow() > RENEW_WITHIN_MS) return;
  const token = await sessionApi.renewToken();
  if (getState().accountId !== accountId) return;
  adoptToken(token);
  await tokenStore.write(token);
}

let lastAsked = 0;
let lastApplied = 0;
let retry;

async function loadMe() {
  const { accountId } = getState();
  const turn = ++lastAsked;
  const me = await sessionApi.fetchMe().catch((error) => {
    if (error.code !== 'profile_required') throw error;
  });
  // An answer that was overtaken, or that is for the previous account, is dropped.
  if (turn < lastApplied || getState().accountId !== accountId) return;
  lastApplied = turn;
  if (!me?.nickname) return setState({ phase: 'needsProfile' });
  setState({ me, phase: 'member' });
  await Promise.allSettled([accountStorage(accountId).set('me', me), renewTokenIfDue()]);
}

/** Never rejects: on a failure the last `me` stays, and it is fetched again later. */
export async function refreshMe() {
  clearTimeout(retry);
  if (!getState().accountId) return;
  await loadMe().catch(({ status }) => {
    // With no answer at all, coming back online asks again.
    if (status >= 500 || status === 429) retry = setTimeout(refreshMe, RETRY_MS);
  });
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
  const me = await accountStorage(getState().accountId)
    .get('me')
    .catch(() => null);
  if (me) setState({ me, phase: 'member' });
  await refreshMe();
}

export const { requestCode } = sessionApi;

export async function signIn(phone, code) {
  const { token, needsProfile } = await sessionApi.createSession(phone, code);
  adoptToken(token);
  reopenAccountStorage(getState().accountId);
  await tokenStore.write(token);
  if (needsProfile) return setState({ phase: 'needsProfile' });
  await refreshMe();
  // The code is used up, so a failed fetch waits for the connection instead of asking for another.
  if (getState().accountId && !getState().me) setState({ phase: 'starting' });
}

/** `afterSave` runs once the account exists and before the app moves on. */
export async function completeProfile(profile, afterSave) {
  await sessionApi.createProfile(profile);
  await afterSave?.();
  setState({ justSignedUp: true });
  await loadMe();
}

async function closeSession({ keepData }) {
  const { accountId } = getState();
  if (!accountId) return;
  setToken(null);
  setState({ ...nobody, phase: 'signedOut' });
  queryClient.clear();
  if (!keepData) forgetOpenedLink();
  try {
    if (!keepData) await eraseAccountStorage(accountId);
  } finally {
    // Last: after a kill, the token that is left leads the next launch to the data that is left.
    await tokenStore.erase();
  }
}

/** The phone signs out at once, and does not wait to hear whether the server revoked the token. */
export function signOut() {
  const token = getToken();
  const closing = closeSession({ keepData: false });
  sessionApi.revokeToken(token).catch(() => {});
  return closing;
}

/** The server ended the session. After mere expiry, drafts and the outbox wait for a sign-in. */
export function endSession(code) {
  // Only its owner can delete an account, so that is a confirmation, not an error.
  const announce = code === 'account_deleted' ? () => showToast(errorText(code)) : showError;
  if (getState().accountId) announce(code);
  return closeSession({ keepData: code === 'session_expired' });
}
