import { sql } from 'kysely';
import { NOTIFICATION_KINDS } from '../../rules/notificationKinds.js';
import { HOUR_MS, MINUTE_MS, toMs } from '../../rules/time.js';
import { isUrgent } from './shapes.js';
import { SMS_CLASSES } from './smsShares.js';

export const UNSEEN_FOR_MS = MINUTE_MS;
const START_WITHIN_MS = 3 * HOUR_MS;
const RETRY_MS = { step: 10_000, max: 2 * MINUTE_MS };

function dueAt({ startAt, data }, { isPrompt }, now) {
  const starts = [isPrompt ? now : startAt, data?.change?.from.startAt].filter(Boolean).map(toMs);
  return new Date(Math.max(now + UNSEEN_FOR_MS, Math.min(...starts) - START_WITHIN_MS));
}

/** A host is nudged about a request, and about the first guest. */
const isNudge = ({ kind, userId, hostId, memberCount }) =>
  NOTIFICATION_KINDS[kind].sms === 'nudge' &&
  userId === hostId &&
  (kind !== 'participant_joined' || memberCount === 2);

/** Queues those of `notifications` that may become an SMS. Whether they do is decided when due. */
export async function queueSms({ db, now, settings }, notifications, causeId) {
  const rows = notifications
    .filter((one) => isUrgent(one) || isNudge(one))
    .map((one) => {
      const { sms, topic } = NOTIFICATION_KINDS[one.kind];
      return {
        id: one.id,
        userId: one.userId,
        meetupId: one.meetupId,
        topic: SMS_CLASSES[sms].topic ?? topic,
        class: sms,
        causeId: causeId ?? one.actorId ?? one.hostId,
        dueAt: dueAt(one, SMS_CLASSES[sms], now),
      };
    });
  if (rows.length === 0 || settings.noticeTextsPerDay === 0) return;
  await db.insertInto('noticeTexts').values(rows).execute();
}

/** Takes the unseen and unsent news of `kind` off the queue, and returns who never heard of any. */
export async function withdrawSms(db, kind, meetupIds) {
  const { rows } = await sql`
    delete from notice_texts as queued using notifications
    where notifications.id = queued.id and notifications.meetup_id = any(${meetupIds})
      and kind = ${kind} and not seen and tries = 0
      and not exists (select from notice_texts
        where (user_id, meetup_id, class) = (queued.user_id, queued.meetup_id, queued.class)
          and sent_at is not null)
    returning queued.user_id`.execute(db);
  return rows.map(({ userId }) => userId);
}

/** One row stays, for the shares to count. */
export const finishSms = (db, { id, ids }) =>
  sql`with covered as (delete from notice_texts where id = any(${ids}) and id <> ${id})
    update notice_texts set due_at = null where id = ${id}`.execute(db);

export const postponeSms = (db, { ids }, now) =>
  sql`update notice_texts set sent_at = null, due_at = ${new Date(now)}::timestamptz
      + least(tries * ${RETRY_MS.step}::integer, ${RETRY_MS.max}::integer) * interval '1 millisecond'
    where id = any(${ids}) and due_at is not null`.execute(db);
