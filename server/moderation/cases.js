import * as z from 'zod';
import { availableActions, MODERATION_ACTIONS } from '../../rules/moderation.js';
import { id } from '../../rules/schemas/fields.js';
import { personSchema, photoUrlOf, readPeople } from '../accounts/publicProfile.js';
import { timestamp } from '../http/schemas.js';
import { filedReportSchema } from '../reports/shapes.js';

// A case is a report as a moderator sees it: with its people, its snapshot and its rulings.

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

export const selectReports = (db) =>
  db
    .selectFrom('reports')
    .leftJoin('photos', 'photos.reportId', 'reports.id')
    .selectAll('reports')
    .select('photos.id as photoId');

export async function toCases(db, reports) {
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
