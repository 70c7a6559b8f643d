import { randomUUID } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { DAY_MS } from '../../rules/time.js';
import { refuseAccess } from './access.js';

export const TOKEN_LIFETIME_MS = 30 * DAY_MS;

export function createTokens({ secret, clock }) {
  const signClaims = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, on the server's injectable clock.
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: 20_000,
  });

  return {
    /**
     * `sid` names the session: one sign-in, with all its renewals. `role` is for the app's menus
     * only: the server reads it from the database.
     */
    sign: ({ sid = randomUUID(), ...claims }) =>
      signClaims({ ...claims, sid, exp: Math.floor((clock.now() + TOKEN_LIFETIME_MS) / 1000) }),

    read(token) {
      try {
        return verify(token);
      } catch {
        throw refuseAccess('signed_out');
      }
    },
  };
}
