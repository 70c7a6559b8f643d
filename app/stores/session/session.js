import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { setToken } from '../../api/client';
import { ME } from '../live/sync/staleQueries.js';
import { queryClient, refresh } from '../queryClient';

/**
 * `phase` is starting, signedOut, needsProfile or member. `me` mirrors the query of GET /api/me
 * for a member, and `error` is why it could not be fetched. `role` comes from the token.
 */
export const useSession = create(() => ({
  phase: 'starting',
  accountId: null,
  role: null,
  expiresAt: null,
  me: null,
  error: null,
}));
export const useMe = () => useSession((session) => session.me);
export const useIsModerator = () => useSession((session) => session.role === 'moderator');

export function adoptToken(token) {
  const { sub, role, exp } = jwtDecode(token);
  setToken(token);
  useSession.setState({ accountId: sub, role, expiresAt: exp * 1000 });
}

/** Never rejects: on a failure the last `me` stays, and it is fetched again later. */
export const refreshMe = () => refresh(ME);

/** Takes the account as the server has just sent it. */
export const adoptMe = (me) => queryClient.setQueryData(ME, me);

/** Shows at once what the server has just agreed to. */
export const editMe = (changes) =>
  queryClient.setQueryData(ME, (me) => me && { ...me, ...changes });
