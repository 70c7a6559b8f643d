import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

/** No page is served on an older word from the database than this. */
const TRUSTED_MS = 2000;
// A change is stamped before its commit, and the database ends a transaction that idles for 5 s.
const COMMIT_SLACK_MS = 6000;
const MAX_CHANGES = 10_000;

/**
 * An announcement can die with its node, or with Redis. `check()` asks the database what has changed
 * lately, and calls `onMissed` if this node has not `heard` all of it. So one query vouches for every
 * cached page. It looks back no further than `pageLifetimeMs`.
 */
export function watchForMissedChanges({ db, clock }, pageLifetimeMs, onMissed) {
  const versions = new LRUCache({ max: 2 * MAX_CHANGES });
  let checkedAt = -Infinity;
  let checking;

  function heard(id, version) {
    const isNew = !(versions.get(id) >= version);
    if (isNew) versions.set(id, version);
    return isNew;
  }

  async function check() {
    const startedAt = clock.now();
    const windowMs = Math.min(Math.abs(startedAt - checkedAt), pageLifetimeMs) + COMMIT_SLACK_MS;
    const { rows } = await sql`
      select json_agg(json_build_array(id, version))::text as changes from (
        select id, version from meetups
        where changed_at > now() - ${windowMs} * interval '1 millisecond'
        order by changed_at desc limit ${MAX_CHANGES}) as latest`.execute(db);
    const changes = JSON.parse(rows[0].changes ?? '[]');
    const missed = changes.filter(([id, version]) => heard(id, version));
    if (missed.length > 0 || changes.length === MAX_CHANGES) onMissed();
    checkedAt = startedAt;
  }

  return {
    heard,
    isDue: (now) => Math.abs(now - checkedAt) >= TRUSTED_MS,
    check: () => (checking ??= check().finally(() => (checking = undefined))),
  };
}
