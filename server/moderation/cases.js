import { sql } from 'kysely';
import { availableActions, SANCTION_TYPES } from '../../rules/moderation.js';
import { photoUrlOf, toPerson } from '../users/publicProfile.js';
import { authorOf } from '../messageStore/messages.js';
import { isAnyOf } from '../db/queryBuilder.js';

// A case is stored as its first report. A page of them takes the same few queries as one.

const REPORTS_SHOWN = 20;
const SANCTIONS_SHOWN = 10;

const readByIds = (db, table, ids) =>
  db
    .selectFrom(table)
    .selectAll()
    .where(isAnyOf('id', [...new Set(ids)]))
    .execute();

export const readActions = (db, caseIds) =>
  db
    .selectFrom('moderationActions')
    .selectAll()
    .where(isAnyOf('reportId', caseIds))
    .orderBy('createdAt')
    .execute();

export const actionsOpenOn = ({ status, subjectId }, actions) =>
  availableActions({
    status,
    hasSubject: subjectId !== null,
    taken: actions.filter(({ undoneAt }) => !undoneAt).map(({ type }) => type),
  });

/** Moderators still know someone by the nickname that a hide or a ban took. */
export const toSubject = (user) =>
  toPerson({ ...user, nickname: user.hiddenNickname ?? user.nickname });

/** Those that a moderator is shown. */
export async function readReports(db, caseIds) {
  const { rows } = await sql`
    select shown.* from unnest(${caseIds}::uuid[]) as cases (id), lateral (
      select reports.*, photos.id as photo_id, count(*) over ()::integer as report_count
      from reports left join photos on report_id = reports.id
      where case_id = cases.id
      order by reports.id <> case_id, reason <> 'underage', created_at
      limit ${REPORTS_SHOWN}) shown`.execute(db);
  return rows;
}

/** From every account that the subject's number has had. */
async function readEarlierSanctions(db, caseIds) {
  const { rows } = await sql`
    select cases.id as case_id, earlier.*
    from reports cases join users subject on subject.id = cases.subject_id, lateral (
      select action.id, type, reason, until, action.created_at
      from users join moderation_actions action on action.user_id = users.id
      where (users.id = subject.id or users.phone_hash = subject.phone_hash)
        and type = any(${SANCTION_TYPES}) and undone_at is null and report_id <> cases.id
      order by action.created_at desc limit ${SANCTIONS_SHOWN}) earlier
    where cases.id = any(${caseIds})`.execute(db);
  return rows;
}

/** What others had hidden or took back is none of this case's business. */
function toLine(message, { targetIds, subjectId }, personOf) {
  const takenBack = Boolean(message.takenBackAt);
  const hidden = Boolean(message.hidden || message.hiddenWithSource);
  const isShown = authorOf(message) === subjectId || !(hidden || takenBack);
  const { id, meetupId, kind, text, data } = message;
  const isReported = [id, authorOf(message)].some((one) => targetIds.includes(one));
  const hasPhoto = isReported && kind === 'photo' && data && !data.erased;
  return {
    ...message,
    hidden,
    takenBack,
    sender: personOf(authorOf(message)),
    text: isShown ? text : '',
    plan: (isShown && data?.plan) || null,
    photoUrl: hasPhoto ? `/api/meetups/${meetupId}/messages/${id}/photo` : null,
  };
}

function showsUnreported({ nickname, hiddenNickname, bio, photoId }, snapshots) {
  const onShow = Object.entries({ nickname: !hiddenNickname && nickname, bio, photoId });
  return onShow.some(([field, value]) => value && !snapshots.some((one) => one[field] === value));
}

export async function toCases(db, firstReports) {
  const caseIds = firstReports.map(({ id }) => id);
  const [allReports, allActions, sanctions] = await Promise.all(
    [readReports, readActions, readEarlierSanctions].map((read) => read(db, caseIds))
  );
  const lineIdsOf = (reports) => reports.flatMap(({ targetId, lineIds }) => [targetId, ...lineIds]);
  const sharedIdsOf = (reports) => reports.flatMap(({ meetupIds }) => meetupIds);
  const meetupIdOf = ({ meetupId, targetId }) => meetupId ?? targetId;
  const [messages, meetups] = await Promise.all([
    readByIds(db, 'messages', lineIdsOf(allReports)),
    readByIds(db, 'meetups', [...firstReports.map(meetupIdOf), ...sharedIdsOf(allReports)]),
  ]);
  const users = await readByIds(db, 'users', [
    ...allReports.flatMap(({ reporterId, subjectId }) => [reporterId, subjectId]),
    ...allActions.flatMap(({ moderatorId, undoneBy }) => [moderatorId, undoneBy]),
    ...messages.map(authorOf),
  ]);
  const people = new Map(users.map((user) => [user.id, toSubject(user)]));
  const personOf = (id) => people.get(id) ?? null;
  messages.sort((one, other) => one.sentAt - other.sentAt || one.seq - other.seq);
  meetups.sort((one, other) => other.startAt - one.startAt);
  const textOf = new Map(messages.map(({ id, text }) => [id, text]));

  return firstReports.map((first) => {
    const isOwn = ({ caseId }) => caseId === first.id;
    const reports = allReports.filter(isOwn).map((report) => ({
      ...report,
      reporter: personOf(report.reporterId),
      snapshot: {
        ...report.snapshot,
        text: textOf.get(report.targetId),
        photoUrl: photoUrlOf(report.photoId),
      },
    }));
    const lineIds = new Set(lineIdsOf(reports));
    const sharedIds = new Set(sharedIdsOf(reports));
    const about = { ...first, targetIds: reports.map(({ targetId }) => targetId) };
    const profile = users.find(({ id }) => id === first.targetId);
    const snapshots = reports.map(({ snapshot }) => snapshot);
    const actions = allActions.filter(({ reportId }) => reportId === first.id);
    return {
      ...reports[0],
      reports,
      subject: personOf(first.subjectId),
      meetup: meetups.find(({ id }) => id === meetupIdOf(first)) ?? null,
      sharedMeetups: meetups.filter(({ id }) => sharedIds.has(id)),
      profileChanged: Boolean(profile) && showsUnreported(profile, snapshots),
      lines: messages
        .filter(({ id }) => lineIds.has(id))
        .map((one) => toLine(one, about, personOf)),
      earlierSanctions: sanctions.filter(isOwn),
      actions: actions.map((action) => ({
        ...action,
        moderator: personOf(action.moderatorId),
        undoneBy: personOf(action.undoneBy),
      })),
      availableActions: actionsOpenOn(first, actions),
    };
  });
}

/** The first report of the case that `reportId` is in. */
export const findCase = (db, reportId) =>
  db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', db.selectFrom('reports').select('caseId').where('id', '=', reportId))
    .executeTakeFirst();

export const readCase = async (db, reportId) =>
  (await toCases(db, [await findCase(db, reportId)]))[0];
