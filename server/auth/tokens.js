import { randomUUID } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { DAY_MS } from '../../rules/time.js';
import { refuseAccess } from '../runtime/access.js';

export const TOKEN_LIFETIME_MS = 30 * DAY_MS;

/**
 * A copy of a database has the same secret, so a token names the service that issued it, and in
 * `origin` the one where its session began. A restore keeps people signed in: a service accepts
 * what its ancestors had issued by the time it was founded. Tokens from before 0.3.0 name none.
 */
function isGoodFor(service, { issuer, origin, exp }) {
  if (!issuer || issuer === service.id) return true;
  const isInherited = !origin || [issuer, origin].some((id) => service.ancestors.includes(id));
  return isInherited && exp * 1000 - TOKEN_LIFETIME_MS <= service.since;
}

export function createTokens({ secret, clock, service = {} }) {
  const signClaims = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, on the server's injectable clock.
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  // The verifier's own cache hashes the token on every request.
  const verified = new LRUCache({
    max: 20_000,
    memoMethod(token) {
      const claims = verify(token);
      if (!isGoodFor(service, claims)) throw new Error('The token is from another service.');
      return claims;
    },
  });

  /**
   * `sid` names the session: one sign-in, with all its renewals. `role` is for the app's menus
   * only: the server reads it from the database.
   */
  function sign({ sid = randomUUID(), ...claims }) {
    const exp = Math.floor((clock.now() + TOKEN_LIFETIME_MS) / 1000);
    return signClaims({ origin: service.id, ...claims, issuer: service.id, sid, exp });
  }

  return {
    sign,
    renew: ({ sub, sid, review, origin }, role) => sign({ sub, role, sid, review, origin }),
    read(token) {
      try {
        return verified.memo(token);
      } catch {
        throw refuseAccess('signed_out');
      }
    },
  };
}
