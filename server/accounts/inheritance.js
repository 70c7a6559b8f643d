import { sql } from 'kysely';
import { DORMANT_AFTER_MS } from '../../rules/signIn.js';
import { announceAccountChange } from '../users/users.js';

/**
 * Deleting an account and signing up again before the purge escapes no block and no removal.
 * An account that had long been unused passes nothing on, since its number has a new owner.
 */
export async function inheritBars(tx, userId, phoneHash) {
  const now = new Date(tx.now);
  const earlierAccounts = sql`select id from users
    where phone_hash = ${phoneHash} and status = 'deleted' and purged_at is null
      and deleted_at - coalesce(last_used_at, created_at) < ${DORMANT_AFTER_MS} * interval '1 ms'`;
  const { rows } = await sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    select blocker_id, ${userId}, created_at from blocks where blocked_id in (${earlierAccounts})
    on conflict do nothing returning blocker_id`.execute(tx.db);
  announceAccountChange(
    tx,
    rows.map(({ blockerId }) => blockerId),
    { changed: 'blocks' }
  );
  await sql`
    insert into participations (meetup_id, user_id, state, updated_at)
    select meetup_id, ${userId}, state, updated_at
    from participations join meetups on meetups.id = meetup_id
    where user_id in (${earlierAccounts}) and state in ('removed', 'rejected') and end_at > ${now}
    on conflict do nothing`.execute(tx.db);
}
