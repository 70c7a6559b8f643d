import { sql } from 'kysely';
import { DAY_MS } from '../../rules/time.js';

// An SMS here is `{ userId, meetupId, topic, class, causeId }`, with `sentAt` once it has gone.

const OF_RECIPIENT = {
  smsPerRecipient: ['userId'],
  smsPerRecipientAndMeetup: ['userId', 'meetupId'],
};
const OF_CAUSE = { smsCaused: ['causeId'], smsCausedPerRecipient: ['causeId', 'userId'] };

/**
 * The classes of SMS, the most important first. `shares` are rows of the table of shares, each with
 * the fields by which it is counted. A class counts its own SMS and those that it `yieldsTo`, so
 * lesser news never takes the place of greater. Classes with one `topic` are merged into one SMS.
 * One that `isPrompt` does not wait until its meetup is near.
 */
export const SMS_CLASSES = {
  cancellation: { topic: 'plan', shares: { cancellationSmsPerRecipient: ['userId'] } },
  safety: { isPrompt: true, shares: { safetySmsPerRecipient: ['userId'] } },
  urgent: { topic: 'plan', shares: OF_RECIPIENT, yieldsTo: ['cancellation'] },
  report: { isPrompt: true, shares: { reportSmsPerModerator: ['userId'] } },
  nudge: { shares: OF_RECIPIENT, yieldsTo: ['cancellation', 'urgent'] },
};

// How much of the day's budget may be gone. The last quarter is for people's first SMS of the day.
const BUDGET_FOR = { nudge: 0.5, repeat: 0.75, first: 1 };

// A try that died with its node is about to be made again, and is not counted twice.
const isSent = (now) => sql`sent_at is not null and (due_at is null or due_at > ${new Date(now)})`;

export async function countSmsSentToday(db, now) {
  const { rows } = await sql`select count(*)::integer as count from notice_texts
    where sent_at > ${new Date(now - DAY_MS)} and ${isSent(now)}`.execute(db);
  return rows[0].count;
}

/** What has been sent to the recipients of `batch`, or because of its causes. */
export async function readSentSms({ db, now }, batch) {
  const { rows } = await sql`
    select user_id, meetup_id, topic, class, cause_id, sent_at from notice_texts
    where ${isSent(now)} and (user_id = any(${batch.map(({ userId }) => userId)})
      or cause_id = any(${batch.map(({ causeId }) => causeId)}))`.execute(db);
  return rows;
}

const alike = (sms, fields) => (other) => fields.every((field) => other[field] === sms[field]);

/** Whether its recipient and its cause both have room for `sms`. A nudge is sent only once. */
export function fitsShares({ shares, now }, sms, sent) {
  if (sms.class === 'nudge' && sent.some(alike(sms, ['userId', 'meetupId', 'topic']))) return false;
  const { shares: own, yieldsTo = [] } = SMS_CLASSES[sms.class];
  const haveRoom = (rows, classes) =>
    Object.entries(rows).every(([name, fields]) => {
      const since = shares.windowStart(name, now);
      const counted = sent.filter((one) => one.sentAt > since && classes.includes(one.class));
      return counted.filter(alike(sms, fields)).length < shares.sizeOf(name);
    });
  return (
    haveRoom(own, [sms.class, ...yieldsTo]) && (!sms.causeId || haveRoom(OF_CAUSE, [sms.class]))
  );
}

/** Whether the service can afford `sms`, having sent `spent` in the last day. */
export function fitsBudget({ settings, now }, sms, sent, spent) {
  const isEarlier = (one) =>
    one.userId === sms.userId && one.class !== 'nudge' && one.sentAt > now - DAY_MS;
  const budget = settings.noticeTextsPerDay;
  if (sms.class === 'nudge') return spent + 1 <= budget * BUDGET_FOR.nudge;
  return spent < budget * (sent.some(isEarlier) ? BUDGET_FOR.repeat : BUDGET_FOR.first);
}
