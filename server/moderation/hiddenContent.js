import { sql } from 'kysely';
import { setMeetupHidden } from '../meetups/hiding.js';
import { setMessageHidden } from '../messageStore/withholding.js';
import { notify } from '../notifications/notify.js';
import { accountIdsOf } from '../users/sanctions.js';

/** SQL for "some case's hide of this message or meetup stands". `targetId` is a value, or SQL. */
export const hasStandingHide = (targetId) => sql`exists (
  select from reports join moderation_actions action on action.report_id = reports.id
  where target_id = ${targetId} and type = 'hide' and undone_at is null)`;

/** SQL for "a ban stands that hides all that this person posted". */
export const hasPostsHidden = (userId) => sql`exists (
  select from moderation_actions
  where user_id = any(${accountIdsOf(userId)}) and hides_posts and undone_at is null)`;

/** Keeps a message or a meetup hidden for as long as any ruling hides it, and says if one does. */
export async function applyHides(tx, { targetType, targetId, subjectId }, reason) {
  const { rows } = await sql`
    select ${hasStandingHide(targetId)} or ${hasPostsHidden(subjectId)} as hidden`.execute(tx.db);
  const [{ hidden }] = rows;
  await (targetType === 'meetup' ? setMeetupHidden : setMessageHidden)(
    tx,
    targetId,
    hidden,
    reason
  );
  return hidden;
}

// A message is announced once, however many cases hide it. A profile can be rewritten and hidden
// again, so its notice goes by the case.
const noticeKeyOf = ({ id, targetType, targetId }) => (targetType === 'user' ? id : targetId);

const isNoticeOf = (report, keys) => sql`user_id = ${report.subjectId}
  and kind = 'content_hidden' and data ->> 'targetId' = any(${keys})`;

/** Tells the author of a hidden message or profile why. */
export async function tellAuthor(tx, report, reason) {
  const targetId = noticeKeyOf(report);
  const { rows } = await sql`select from notifications
    where ${isNoticeOf(report, [targetId])}`.execute(tx.db);
  if (rows.length > 0) return;
  const meetupId = report.targetType === 'message' ? report.meetupId : null;
  const event = { kind: 'content_hidden', meetupId, data: { targetId, reason } };
  await notify(tx, [report.subjectId], event);
}

/** Release 0.2.0 stored a profile's notice under the person's id. */
export const withdrawNotice = (tx, report) =>
  sql`delete from notifications
    where ${isNoticeOf(report, [noticeKeyOf(report), report.targetId])}`.execute(tx.db);
