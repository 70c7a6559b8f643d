import { sql } from 'kysely';

/**
 * SQL for the reports that rest on a message: those of the message, and those of its author that
 * brought it along, as a report by someone who lost a seat does. Both arguments are SQL.
 */
export const reportsRestingOn = (messageId, authorId) => sql`(
  select status from reports where target_id = ${messageId}
  union all
  select status from reports
  where target_id = ${authorId} and ${messageId} = any(line_ids)) as resting`;
