import { sql } from 'kysely';
import * as z from 'zod';
import { PAGE_SIZE } from '../../rules/limits.js';
import { availableActions, MODERATION_ACTIONS } from '../../rules/moderation.js';
import { id } from '../../rules/schemas/fields.js';
import { personSchema, photoUrlOf, readPeople } from '../accounts/publicProfile.js';
import { cursorOf, timestamp, toCursor } from '../http/schemas.js';
import { filedReportSchema } from '../reports/shapes.js';

const actionType = z.enum(MODERATION_ACTIONS);
const words = z.string().optional();

export const caseSchema = filedReportSchema.extend({
  reporter: personSchema,
  subject: personSchema.nullable().describe('Null for a message whose author is gone'),
  snapshot: z
    .object({
      nickname: words,
      bio: words,
      photoUrl: z.string().nullable(),
      title: words,
      description: words,
      placeName: words,
      placeAddress: words,
      text: words,
    })
    .describe('The profile, meetup or message as it was when reported'),
  actions: z.array(
    z.object({
      id,
      type: actionType,
      until: timestamp.nullable(),
      moderator: personSchema,
      createdAt: timestamp,
      undoneAt: timestamp.nullable(),
      undoneBy: personSchema.nullable(),
    })
  ),
  availableActions: z.array(actionType),
});

export const queueQuery = z.object({
  status: z.enum(['open', 'decided']).default('open'),
  cursor: cursorOf(z.tuple([z.stringbool(), timestamp, id])),
});

export const readActions = (db, reportIds) =>
  db
    .selectFrom('moderationActions')
    .selectAll()
    .where((eb) => eb('reportId', '=', eb.fn.any(eb.val(reportIds))))
    .orderBy('createdAt')
    .execute();

export const actionsOpenOn = ({ status, subjectId }, actions) =>
  availableActions({
    status,
    hasSubject: subjectId !== null,
    taken: actions.filter(({ undoneAt }) => !undoneAt).map(({ type }) => type),
  });

const selectReports = (db) =>
  db
    .selectFrom('reports')
    .leftJoin('photos', 'photos.reportId', 'reports.id')
    .selectAll('reports')
    .select('photos.id as photoId');

async function toCases(db, reports) {
  const allActions = await readActions(
    db,
    reports.map((report) => report.id)
  );
  const personOf = await readPeople(db, [
    ...reports.flatMap(({ reporterId, subjectId }) => [reporterId, subjectId]),
    ...allActions.flatMap(({ moderatorId, undoneBy }) => [moderatorId, undoneBy]),
  ]);
  return reports.map((report) => {
    const actions = allActions.filter(({ reportId }) => reportId === report.id);
    return {
      ...report,
      reporter: personOf(report.reporterId),
      subject: personOf(report.subjectId),
      snapshot: { ...report.snapshot, photoUrl: photoUrlOf(report.photoId) },
      actions: actions.map((action) => ({
        ...action,
        moderator: personOf(action.moderatorId),
        undoneBy: personOf(action.undoneBy),
      })),
      availableActions: actionsOpenOn(report, actions),
    };
  });
}

export async function readCase(db, reportId) {
  const reports = await selectReports(db).where('reports.id', '=', reportId).execute();
  return (await toCases(db, reports))[0];
}

// Written out, not bound, so that the planner matches the partial indexes.
const VIEWS = {
  open: {
    filter: sql`status = 'open'`,
    order: sql`reason <> 'underage', created_at, reports.id`,
    after: (key) => sql`(reason <> 'underage', created_at, reports.id) > (${sql.join(key)})`,
    timeOf: (report) => report.createdAt,
  },
  decided: {
    filter: sql`status <> 'open'`,
    order: sql`decided_at desc, reports.id desc`,
    after: (key) => sql`(decided_at, reports.id) < (${sql.join(key.slice(1))})`,
    timeOf: (report) => report.decidedAt,
  },
};

/** Reports about the moderator are left out, so that they never learn who filed one. */
export async function readQueue(db, moderatorId, { status, cursor }) {
  const view = VIEWS[status];
  const ownAccounts = sql`array(select id from users where id = ${moderatorId}
    or phone_hash = (select phone_hash from users where id = ${moderatorId}))`;
  const found = await selectReports(db)
    .where(view.filter)
    .where(sql`(subject_id is null or subject_id <> all(${ownAccounts}))`)
    .$if(Boolean(cursor), (query) => query.where(view.after(cursor)))
    .orderBy(view.order)
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = found[PAGE_SIZE] && found[PAGE_SIZE - 1];
  return {
    items: await toCases(db, found.slice(0, PAGE_SIZE)),
    next: last
      ? toCursor(last.reason !== 'underage', view.timeOf(last).toISOString(), last.id)
      : null,
  };
}
