import { sql } from 'kysely';
import { REMINDER_LEAD_MS } from '../../rules/limits.js';
import { notifyEach } from './notify.js';

const EVERY_MS = 5000;
// The batch's meetups are locked until it commits, and their chats wait that long.
const BATCH = 200;

/** Rows that another node or a writer holds are left for the next round. */
async function remindMembers(tx) {
  const { rows } = await sql`
    update meetups set reminded_for = start_at where id = any(array(
      select id from meetups
      where start_at > ${new Date(tx.now)} and start_at <= ${new Date(tx.now + REMINDER_LEAD_MS)}
        and cancelled_at is null and hidden_at is null and reminded_for is distinct from start_at
      limit ${BATCH} for no key update skip locked))
    returning id, member_ids`.execute(tx.db);
  const recipients = rows.flatMap(({ id, memberIds }) =>
    memberIds.map((userId) => ({ userId, meetupId: id }))
  );
  await notifyEach(tx, recipients, { kind: 'meetup_reminder' });
  return rows.length;
}

export default async function reminderJobs(api) {
  const { jobs, inTransaction } = api.services;
  jobs.add('remind members', EVERY_MS, async () => {
    while ((await inTransaction(remindMembers)) === BATCH && jobs.mayGoOn());
  });
}
