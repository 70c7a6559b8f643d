import * as z from 'zod';
import { ARRIVALS, BLANK_MESSAGE, isWithheld } from '../../rules/chat.js';
import { CATEGORIES } from '../../rules/limits.js';
import { MEETUP_STATUSES } from '../../rules/meetupStatus.js';
import { MESSAGE_KINDS } from '../../rules/messageKinds.js';
import { id, instant } from '../../rules/schemas/fields.js';
import { personSchema } from '../users/publicProfile.js';
import { idParams } from '../http/schemas.js';

export const messageParams = idParams.extend({ messageId: id });

export const messageSchema = z.object({
  id,
  meetupId: id,
  seq: z.int().describe("The room's sequence number at its creation"),
  changeSeq: z.int().describe('The number of its last change'),
  kind: z.enum(MESSAGE_KINDS),
  senderId: id.nullable().describe('Null on most system lines, and for a deleted account'),
  clientId: z.string().nullable(),
  text: z.string(),
  data: z
    .record(z.string(), z.unknown())
    .nullable()
    .describe(
      'A photo: width, height, erased?. ' +
        'A proposal: plan, votes by user, state, and once closed memberIds and closedSeq. ' +
        'A system line: event, and its userId, or the from and to of a change of plan'
    ),
  replyToId: id.nullable(),
  reactions: z.record(z.string(), z.string()).describe('An emoji by user'),
  hidden: z.boolean().describe('By a moderator. It has no text, data, quote or reactions'),
  takenBack: z.boolean().describe('By its author. It has no text, data, quote or reactions'),
  sentAt: instant,
});

/** The only way out for a stored message. A withheld one keeps its content for moderators, not for this. */
export function toMessage(row) {
  const hidden = Boolean(row.hidden || row.hiddenWithMeetup || row.hiddenWithSource);
  const takenBack = Boolean(row.takenBackAt);
  const content = isWithheld({ hidden, takenBack }) ? BLANK_MESSAGE : row;
  const { data = null } = content;
  return {
    id: row.id,
    meetupId: row.meetupId,
    seq: row.seq,
    changeSeq: row.changeSeq,
    kind: row.kind ?? BLANK_MESSAGE.kind,
    senderId: row.senderId ?? null,
    clientId: row.clientId ?? null,
    text: content.text,
    data: data && row.formerHidden ? { ...data, from: { ...data.from, placeName: '' } } : data,
    replyToId: content.replyToId ?? null,
    reactions: content.reactions ?? BLANK_MESSAGE.reactions,
    hidden,
    takenBack,
    sentAt: new Date(row.sentAt).toISOString(),
  };
}

/** `toMessage` for a row that came inside JSON, whose keys are still the columns' names. */
export const jsonToMessage = (json) =>
  toMessage({
    id: json.id,
    meetupId: json.meetup_id,
    seq: json.seq,
    changeSeq: json.change_seq,
    kind: json.kind,
    senderId: json.sender_id,
    clientId: json.client_id,
    text: json.text,
    data: json.data,
    replyToId: json.reply_to_id,
    reactions: json.reactions,
    hidden: json.hidden,
    hiddenWithMeetup: json.hidden_with_meetup,
    hiddenWithSource: json.hidden_with_source,
    formerHidden: json.former_hidden,
    takenBackAt: json.taken_back_at,
    sentAt: json.sent_at,
  });

export const chatSchema = z.object({
  meetupId: id,
  meetup: z.object({
    id,
    hostId: id,
    title: z.string(),
    category: z.enum(CATEGORIES),
    status: z.enum(MEETUP_STATUSES),
    startAt: instant,
    durationMin: z.int(),
    placeName: z.string(),
    placeAddress: z.string(),
    placeLat: z.number(),
    placeLng: z.number(),
    participantCount: z.int(),
    maxParticipants: z.int(),
    note: z.string(),
    noteMessageId: id.nullable(),
    placeMessageId: id.nullable().describe('The line that named the place, if it was changed'),
    placeWithheld: z.boolean().describe("I block the host, so the dong's name stands in for it"),
    version: z.int(),
  }),
  members: z.array(
    z.object({ id, joinedSeq: z.int(), readSeq: z.int(), arrival: z.enum(ARRIVALS).nullable() })
  ),
  people: z.record(z.string(), personSchema).describe('Also those who left since I joined'),
  proposals: z
    .array(messageSchema)
    .describe('The newest that are open, or that were open when I joined'),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int(),
  headSeq: z.int(),
  joinedSeq: z.int(),
  readSeq: z.int(),
  muted: z.boolean(),
  liveUntil: instant.describe('When the meetup ends, or when it was cancelled or hidden'),
  stamp: z.int().describe('Changes with the plan, the people, their statuses and my blocks'),
});
