import * as z from 'zod';
import { ARRIVALS } from '../../rules/chat.js';
import { CATEGORIES } from '../../rules/limits.js';
import { MEETUP_STATUSES } from '../../rules/meetupStatus.js';
import { id, instant } from '../../rules/schemas/fields.js';
import { personSchema } from '../accounts/publicProfile.js';
import { timestamp } from '../http/schemas.js';

export const messageSchema = z.object({
  id,
  meetupId: id,
  seq: z.int(),
  changeSeq: z.int(),
  kind: z.enum(['text', 'system', 'proposal']),
  senderId: id.nullable(),
  clientId: z.string().nullable(),
  text: z.string(),
  data: z.record(z.string(), z.unknown()).nullable(),
  hidden: z.boolean(),
  sentAt: instant,
});

/** The only way out for a stored message. A hidden one keeps its content for an undo, not for this. */
export const toMessage = (row) => ({
  id: row.id,
  meetupId: row.meetupId,
  seq: row.seq,
  changeSeq: row.changeSeq,
  kind: row.kind,
  senderId: row.senderId,
  clientId: row.clientId,
  text: row.hidden ? '' : row.text,
  data: row.hidden ? null : row.data,
  hidden: row.hidden,
  sentAt: new Date(row.sentAt).toISOString(),
});

export const chatSchema = z.object({
  meetupId: id,
  meetup: z.object({
    id,
    hostId: id,
    title: z.string(),
    category: z.enum(CATEGORIES),
    status: z.enum(MEETUP_STATUSES),
    startAt: timestamp,
    durationMin: z.int(),
    placeName: z.string(),
    placeAddress: z.string(),
    placeLat: z.number(),
    placeLng: z.number(),
    participantCount: z.int(),
    maxParticipants: z.int(),
    note: z.string(),
    noteMessageId: id.nullable(),
  }),
  members: z.array(
    z.object({ id, joinedSeq: z.int(), readSeq: z.int(), arrival: z.enum(ARRIVALS).nullable() })
  ),
  people: z.record(z.string(), personSchema),
  proposals: z.array(messageSchema),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int(),
  headSeq: z.int(),
  joinedSeq: z.int(),
  readSeq: z.int(),
  muted: z.boolean(),
  liveUntil: timestamp,
});
