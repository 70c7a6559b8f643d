import { sql } from 'kysely';
import * as z from 'zod';
import { PAGE_SIZE } from '../../rules/limits.js';
import { id } from '../../rules/schemas/fields.js';
import { cursorOf, cursorTime, toPage } from '../http/paging.js';
import { accountIdsOf } from '../users/sanctions.js';
import { toCases } from './cases.js';

export const queueQuery = z.object({
  status: z.enum(['open', 'decided']).default('open'),
  cursor: cursorOf(
    z.stringbool(),
    cursorTime.transform((ms) => new Date(ms)),
    id
  ),
});

// Written out, not bound, so that the planner matches the partial indexes.
const VIEWS = {
  open: {
    filter: sql`status = 'open' and id = case_id`,
    order: sql`not is_urgent, created_at, id`,
    after: (key) => sql`(not is_urgent, created_at, id) > (${sql.join(key)})`,
    timeOf: (report) => report.createdAt,
  },
  decided: {
    filter: sql`status <> 'open' and id = case_id`,
    order: sql`decided_at desc, id desc`,
    after: (key) => sql`(decided_at, id) < (${sql.join(key.slice(1))})`,
    timeOf: (report) => report.decidedAt,
  },
};

/** Reports about the moderator are left out, so that they never learn who filed one. */
export const isAboutOthers = (moderatorId) =>
  sql`(subject_id is null or subject_id <> all(${accountIdsOf(moderatorId)}))`;

export const countOpenCases = (db, moderatorId) =>
  db
    .selectFrom('reports')
    .select(({ fn }) => fn.countAll().as('openCount'))
    .where(VIEWS.open.filter)
    .where(isAboutOthers(moderatorId))
    .executeTakeFirstOrThrow();

export async function readQueue(db, moderatorId, { status, cursor }) {
  const view = VIEWS[status];
  const found = await db
    .selectFrom('reports')
    .selectAll()
    .where(view.filter)
    .where(isAboutOthers(moderatorId))
    .$if(Boolean(cursor), (query) => query.where(view.after(cursor)))
    .orderBy(view.order)
    .limit(PAGE_SIZE + 1)
    .execute();
  const positionOf = (report) => [!report.isUrgent, view.timeOf(report), report.id];
  const { rows, next } = toPage(found, PAGE_SIZE, positionOf);
  return { items: await toCases(db, rows), next };
}
