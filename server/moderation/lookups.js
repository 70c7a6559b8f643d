import { sql } from 'kysely';
import { SANCTION_TYPES } from '../../rules/moderation.js';
import { phoneNumber } from '../../rules/schemas/signIn.js';
import { standingOf } from '../../rules/standing.js';
import { toMeetup } from '../meetupStore/shapes.js';
import { readPeople } from '../users/publicProfile.js';
import { refuseAccount } from '../users/refusals.js';
import { accountIdsOf } from '../users/sanctions.js';
import { trackRecordOf } from '../users/trackRecord.js';
import { toCases, toSubject } from './cases.js';
import { isAboutOthers } from './queue.js';

const LISTED = 20;

/** Never the moderator's own accounts, whose cases would say who reported them. */
const othersThan = (db, moderatorId) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('purgedAt', 'is', null)
    .where(sql`id <> all(${accountIdsOf(moderatorId)})`);

const toFound = (user, now) => ({ ...user, ...toSubject(user), status: standingOf(user, now) });

function recordLookup({ db, now }, moderatorId, kind, users) {
  const userIds = users.length > 0 ? users.map(({ id }) => id) : [null];
  return db
    .insertInto('moderationLookups')
    .values(userIds.map((userId) => ({ moderatorId, userId, kind, createdAt: new Date(now) })))
    .execute();
}

/** Those with this phone number, or with `q` in a present or hidden nickname, closest first. */
export async function findPeople(reader, moderatorId, q) {
  const phone = phoneNumber.safeParse(q).data;
  const holdsIt = (column) => sql`strpos(lower(${sql.ref(column)}), lower(${q})) > 0`;
  const users = await othersThan(reader.db, moderatorId)
    .where(
      sql`(phone = ${phone ?? null} or ${holdsIt('nickname')} or ${holdsIt('hiddenNickname')})`
    )
    .orderBy(sql`length(coalesce(hidden_nickname, nickname))`)
    .orderBy('createdAt', 'desc')
    .limit(LISTED)
    .execute();
  await recordLookup(reader, moderatorId, phone ? 'phone' : 'nickname', users);
  return users.map((user) => toFound(user, reader.now));
}

const latest = (query, column) => query.orderBy(column, 'desc').limit(LISTED).execute();

/** A person's latest meetups, and the cases and sanctions of every account that their number had. */
export async function readRecord(reader, moderatorId, userId) {
  const { db, now } = reader;
  const user = await othersThan(db, moderatorId)
    .select(trackRecordOf(new Date(now)).as('trackRecord'))
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) throw refuseAccount('user_unavailable');
  await recordLookup(reader, moderatorId, 'record', [user]);

  const isTheirs = (column) => sql`${sql.ref(column)} = any(${accountIdsOf(userId)})`;
  const from = (table, column) => db.selectFrom(table).selectAll().where(isTheirs(column));
  const seats = db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .selectAll('meetups')
    .select('state')
    .where('userId', '=', userId);
  const sanctionsOnRecord = from('moderationActions', 'userId')
    .where('type', 'in', SANCTION_TYPES)
    .where('undoneAt', 'is', null);
  const lookupsByDay = db
    .selectFrom('moderationLookups')
    .select(({ fn }) => ['moderatorId', 'kind', fn.max('createdAt').as('createdAt')])
    .where(isTheirs('userId'))
    .groupBy(['moderatorId', 'kind', sql`created_at::date`]);
  const [meetups, cases, filedReports, sanctions, lookups] = await Promise.all([
    latest(seats, 'startAt'),
    latest(from('reports', 'subjectId').whereRef('id', '=', 'caseId'), 'createdAt'),
    latest(from('reports', 'reporterId').where(isAboutOthers(moderatorId)), 'createdAt'),
    latest(sanctionsOnRecord, 'createdAt'),
    latest(lookupsByDay, 'createdAt'),
  ]);
  const personOf = await readPeople(
    db,
    lookups.map((lookup) => lookup.moderatorId)
  );
  return {
    ...toFound(user, now),
    ...user.trackRecord,
    meetups: meetups.map((row) => toMeetup(row, now)),
    cases: await toCases(db, cases),
    filedReports,
    sanctions,
    lookups: lookups.map((lookup) => ({ ...lookup, moderator: personOf(lookup.moderatorId) })),
  };
}
