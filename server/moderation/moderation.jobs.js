import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { deleteOlder } from '../db/deleteOlder.js';
import { inTurns } from '../runtime/inTurns.js';
import { syncHiddenPosts } from './hiddenPosts.js';

const LOOKUPS_KEPT_MS = 365 * DAY_MS;

export default async function moderationJobs(api) {
  const { db, clock, jobs, inTransaction } = api.services;

  jobs.add("hide or restore a banned person's posts", 5000, async () => {
    const bans = await db
      .selectFrom('moderationActions')
      .select(['userId', 'reason'])
      .where((eb) => eb.ref('postsPending'))
      .execute();
    await inTurns(jobs, bans, (ban) => inTransaction((tx) => syncHiddenPosts(tx, ban)));
  });

  jobs.add("forget moderators' old look-ups", HOUR_MS, () =>
    deleteOlder(db, 'moderationLookups', 'createdAt', new Date(clock.now() - LOOKUPS_KEPT_MS))
  );
}
