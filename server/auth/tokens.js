import { randomUUID } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { DAY_MS } from '../../rules/time.js';
import { refuseAccess } from '../runtime/access.js';

export const TOKEN_LIFETIME_MS = 30 * DAY_MS;

export function createTokens({ secret, clock }) {
  const signClaims = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, on the server's injectable clock.
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  // The verifier's own cache hashes the token on every request.
  const verified = new LRUCache({ max: 20_000, memoMethod: (token) => verify(token) });

  return {
    /**
     * `sid` names the session: one sign-in, with all its renewals. `role` is for the app's menus
     * only: the server reads it from the database.
     */
    sign: ({ sid = randomUUID(), ...claims }) =>
      signClaims({ ...claims, sid, exp: Math.floor((clock.now() + TOKEN_LIFETIME_MS) / 1000) }),

    read(token) {
      try {
        return verified.memo(token);
      } catch {
        throw refuseAccess('signed_out');
      }
    },
  };
}
