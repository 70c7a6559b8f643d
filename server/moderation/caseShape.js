import * as z from 'zod';
import { REPORT_REASONS, REPORT_TARGETS } from '../../rules/limits.js';
import { MODERATION_ACTIONS } from '../../rules/moderation.js';
import { id } from '../../rules/schemas/fields.js';
import { personSchema } from '../users/publicProfile.js';
import { timestamp } from '../http/schemas.js';
import { filedReportSchema, lineSchema } from '../reports/shapes.js';
import { sanctionSchema } from '../users/sanctions.js';

const actionType = z.enum(MODERATION_ACTIONS);
const words = z.string().optional();

const snapshotSchema = z
  .object({
    nickname: words,
    bio: words,
    requestNote: words.describe("Their line in a request to join the reporter's meetup"),
    photoUrl: z.string().nullable(),
    title: words,
    description: words,
    placeName: words,
    placeAddress: words,
    cancelReason: words,
    text: words,
  })
  .describe('The profile, meetup or message as it was when reported');

const meetupSchema = z.object({ id, title: z.string(), placeName: z.string(), startAt: timestamp });

/** The reports about one thing, which get one ruling. Its own fields are its first report's. */
export const caseSchema = filedReportSchema.extend({
  reporter: personSchema,
  subject: personSchema.nullable().describe('Null for a message whose author was purged'),
  snapshot: snapshotSchema,
  reportCount: z.int(),
  reports: z
    .array(
      z.object({
        id,
        reporter: personSchema,
        targetType: z.enum(REPORT_TARGETS),
        targetId: id,
        reason: z.enum(REPORT_REASONS),
        note: z.string(),
        snapshot: snapshotSchema,
        createdAt: timestamp,
      })
    )
    .describe('The first 20, with underage reports ahead'),
  meetup: meetupSchema.nullable().describe('The one that the case is about'),
  sharedMeetups: z
    .array(meetupSchema)
    .describe('Of the reporters and a reported person, latest first'),
  profileChanged: z.boolean().describe('The profile now shows something that no snapshot has'),
  lines: z.array(lineSchema).describe('What the reporters could read around it, oldest first'),
  earlierSanctions: z.array(sanctionSchema).describe("The person's last 10 from other cases"),
  actions: z.array(
    z.object({
      id,
      type: actionType,
      reason: z.enum(REPORT_REASONS).describe('What the person is told'),
      hidesPosts: z.boolean(),
      until: timestamp.nullable(),
      moderator: personSchema,
      createdAt: timestamp,
      undoneAt: timestamp.nullable(),
      undoneBy: personSchema.nullable(),
    })
  ),
  availableActions: z.array(actionType),
});
