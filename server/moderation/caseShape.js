import * as z from 'zod';
import { REPORT_REASONS } from '../../rules/limits.js';
import { MODERATION_ACTIONS } from '../../rules/moderation.js';
import { id } from '../../rules/schemas/fields.js';
import { personSchema } from '../users/publicProfile.js';
import { timestamp } from '../http/schemas.js';
import { filedReportSchema } from '../reports/shapes.js';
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
    text: words,
  })
  .describe('The profile, meetup or message as it was when reported');

const lineSchema = z.object({
  id,
  kind: z.string(),
  sender: personSchema.nullable(),
  text: z.string(),
  plan: z.object({ startAt: words, placeName: words }).nullable().describe('What was proposed'),
  photoUrl: z.string().nullable().describe('Needs the bearer token'),
  hidden: z.boolean(),
  takenBack: z.boolean(),
  sentAt: timestamp,
});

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
        reason: z.enum(REPORT_REASONS),
        note: z.string(),
        snapshot: snapshotSchema,
        createdAt: timestamp,
      })
    )
    .describe('The first 20, with underage reports ahead'),
  meetup: z.object({ id, title: z.string(), placeName: z.string(), startAt: timestamp }).nullable(),
  lines: z.array(lineSchema).describe('What the reporters could read around it, oldest first'),
  earlierSanctions: z.array(sanctionSchema).describe("The person's last 10 from other cases"),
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
