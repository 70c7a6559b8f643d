import * as z from 'zod';
import { withoutWords } from '../../rules/chat.js';
import { REPORT_REASONS } from '../../rules/limits.js';
import { nameAmong } from '../../rules/namesakes.js';
import { NOTIFICATION_KINDS } from '../../rules/notificationKinds.js';
import { OUTCOMES } from '../../rules/notifications.js';
import { id, instant } from '../../rules/schemas/fields.js';
import { personSchema, toPerson } from '../users/publicProfile.js';
import { jsonToMessage } from '../messageStore/shapes.js';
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
    .describe("What was edited, unless its line is hidden. A blocked host's place names are empty"),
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

function actorOf({ actor, members }) {
  const person = toPerson(actor);
  return { ...person, nickname: nameAmong(person, members ?? []) };
}

/** Typed words come from the notification's line in the chat, so they are withheld along with it. */
function wordsOf({ text = null, line, isLineCollapsed }) {
  if (!line) return { text, change: null };
  const message = isLineCollapsed ? withoutWords(jsonToMessage(line)) : jsonToMessage(line);
  const { from, to } = message.data ?? {};
  return to ? { text: null, change: { from, to } } : { text: message.text || null, change: null };
}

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
  actor: row.actor && actorOf(row),
  outcome: row.data?.outcome ?? null,
  ...wordsOf(row),
  reason: row.data?.reason ?? null,
  seen: row.seen || row.settled,
  read: row.read || row.settled,
  createdAt: row.createdAt,
});
