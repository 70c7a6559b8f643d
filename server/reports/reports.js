import { findUser, lockOwnAccount } from '../accounts/users.js';
import { readableMessage } from '../chat/moderation.js';
import { insertPhoto, readPhoto } from '../photos/photos.js';
import { defineRefusals } from '../runtime/Refusal.js';

const refuseReport = defineRefusals({
  report_target_unavailable: [404, 'There is nothing with this id that you can report.'],
  cannot_report_self: [400, 'You cannot report yourself or your own content.'],
});

/** For each type of target: who answers for it and what it says now, if the reporter can see it. */
const OBSERVERS = {
  async user(db, userId) {
    const user = await findUser(db, userId);
    if (!user || user.status === 'deleted') return undefined;
    const { nickname, bio, photoId } = user;
    return { subjectId: user.id, snapshot: { nickname, bio }, photoId };
  },

  async meetup(db, meetupId) {
    const { hostId, ...snapshot } =
      (await db
        .selectFrom('meetups')
        .select(['hostId', 'title', 'description', 'placeName', 'placeAddress'])
        .where('id', '=', meetupId)
        .where('hiddenAt', 'is', null)
        .executeTakeFirst()) ?? {};
    return hostId && { subjectId: hostId, snapshot };
  },

  // A message whose author deleted their account has no subject, but can still be hidden.
  async message(db, messageId, reporterId) {
    const message = await readableMessage(db, messageId, reporterId);
    const isSomeonesWork = message?.senderId || message?.text;
    if (!isSomeonesWork || message.hidden) return undefined;
    return { subjectId: message.senderId, snapshot: { text: message.text } };
  },
};

/** A repeat of a report that is still open returns that report. */
export async function fileReport(work, reporterId, { targetType, targetId, reason, note = '' }) {
  const { db } = work;
  await lockOwnAccount(work, reporterId);
  const filed = { reporterId, targetType, targetId, reason, note, status: 'open' };
  const earlier = await db
    .selectFrom('reports')
    .selectAll()
    .where((eb) => eb.and(filed))
    .executeTakeFirst();
  if (earlier) return earlier;

  const observed = await OBSERVERS[targetType](db, targetId, reporterId);
  if (!observed) throw refuseReport('report_target_unavailable');
  const { subjectId, snapshot, photoId } = observed;
  if (subjectId === reporterId) throw refuseReport('cannot_report_self');
  const report = await db
    .insertInto('reports')
    .values({ ...filed, subjectId, snapshot, createdAt: new Date(work.now) })
    .returningAll()
    .executeTakeFirstOrThrow();
  const jpeg = photoId && (await readPhoto(db, 'id', photoId));
  if (jpeg) await insertPhoto(db, { userId: subjectId, reportId: report.id, jpeg });
  return report;
}
