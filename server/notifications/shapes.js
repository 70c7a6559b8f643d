import * as z from 'zod';
import { REPORT_REASONS } from '../../rules/limits.js';
import { NOTIFICATION_KINDS } from '../../rules/notificationKinds.js';
import { OUTCOMES } from '../../rules/notifications.js';
import { id, instant } from '../../rules/schemas/fields.js';
import { personSchema, toPerson } from '../users/publicProfile.js';
import { timestamp } from '../http/schemas.js';

const planSchema = z
  .object({
    startAt: instant,
    durationMin: z.int(),
    placeName: z.string(),
    placeLat: z.number(),
    placeLng: z.number(),
  })
  .partial();

export const notificationSchema = z.object({
  id: id.describe("For a chat message, the message's id"),
  kind: z.enum(Object.keys(NOTIFICATION_KINDS)),
  urgent: z.boolean().describe('Shown first, and sent by SMS if it stays unseen'),
  meetupId: id.nullable().describe('Null for a hidden profile, and for news of a report'),
  meetupTitle: z.string().describe('Empty once the meetup is hidden'),
  hostId: id.nullable(),
  startAt: timestamp.nullable(),
  approvalRequired: z.boolean().nullable(),
  actor: personSchema.nullable().describe('Who joined, left, asked, invited, wrote or is late'),
  outcome: z
    .enum(OUTCOMES)
    .nullable()
    .describe('For request_closed, report_decided and blocked_person_near'),
  text: z.string().nullable().describe("A room's latest unread message, or why the host cancelled"),
  change: z
    .object({ from: planSchema, to: planSchema })
    .nullable()
    .describe('What was edited, unless a moderator hid its line in the chat'),
  reason: z
    .enum(REPORT_REASONS)
    .nullable()
    .describe('Why it was hidden, for its author, or reported, for a moderator'),
  seen: z.boolean().describe('Shown once, or no longer worth showing'),
  read: z.boolean().describe('Opened, or dealt with'),
  createdAt: timestamp,
});

export const agendaSchema = z
  .array(
    z.object({
      meetupId: id,
      meetupTitle: z.string(),
      startAt: timestamp,
      waitingCount: z.int().describe('Unanswered join requests. 0 for anyone but the host'),
    })
  )
  .describe("The caller's meetups that have yet to start");

export const isUrgent = ({ kind, data }) => data?.urgent ?? NOTIFICATION_KINDS[kind].urgent;

/** `row` comes from `selectTrueNotifications`. */
export const toNotification = (row) => ({
  id: row.id,
  kind: row.kind,
  urgent: isUrgent(row),
  meetupId: row.meetupId,
  meetupTitle: row.meetupTitle,
  hostId: row.hostId,
  startAt: row.startAt,
  approvalRequired: row.approvalRequired,
  actor: row.actor && toPerson(row.actor),
  outcome: row.data?.outcome ?? null,
  text: row.text ?? row.lineText,
  change: row.isLineHidden ? null : (row.data?.change ?? null),
  reason: row.data?.reason ?? null,
  seen: row.seen || row.settled,
  read: row.read || row.settled,
  createdAt: row.createdAt,
});
