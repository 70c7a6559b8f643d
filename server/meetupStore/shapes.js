import * as z from 'zod';
import { CATEGORIES, GENDER_LIMITS } from '../../rules/limits.js';
import { MEETUP_STATUSES, statusOf } from '../../rules/meetupStatus.js';
import { PARTICIPATION_STATES } from '../../rules/participation.js';
import { id } from '../../rules/schemas/fields.js';
import { personSchema } from '../users/publicProfile.js';
import { trackRecordShape } from '../users/trackRecord.js';
import { timestamp } from '../http/schemas.js';

/** The same for every viewer, so that one cached page serves a whole dong. */
export const meetupItemSchema = z.object({
  id,
  hostId: id,
  neighborhoodCode: z.string(),
  neighborhoodName: z.string(),
  title: z.string(),
  category: z.enum(CATEGORIES),
  startAt: timestamp,
  durationMin: z.int(),
  placeName: z.string(),
  placeLat: z.number(),
  placeLng: z.number(),
  maxParticipants: z.int(),
  minAge: z.int().nullable(),
  maxAge: z.int().nullable(),
  genderLimit: z.enum(GENDER_LIMITS),
  approvalRequired: z.boolean(),
  requestsPaused: z.boolean().describe('It takes nobody for now, and is in no nearby list'),
  createdAt: timestamp,
  version: z.int().describe('Grows with each change: of two copies, the higher one is newer'),
  participantCount: z.int(),
  status: z.enum(MEETUP_STATUSES),
});

const unnamedGuestSchema = personSchema.pick({ photoUrl: true });

export const meetupDetailSchema = meetupItemSchema.extend({
  description: z.string(),
  placeAddress: z.string(),
  note: z.string().describe('How to find the group. Empty for anyone but members'),
  host: personSchema.extend({ ...trackRecordShape, neighborhoodName: z.string().nullable() }),
  cancelReason: z.string().describe('Empty for anyone who was not told of the cancellation'),
  participants: z
    .array(z.union([personSchema, unnamedGuestSchema]))
    .describe('An entry for every seat. Only members are told who the guests are'),
  removalRequestedIds: z.array(id).describe('For the host: whom a guest has asked them to remove'),
  pendingCount: z.int().describe('0 for anyone but the host'),
  viewer: z.object({
    state: z.enum(PARTICIPATION_STATES).nullable(),
    joinRefusal: z.string().nullable(),
    blockedMemberIds: z.array(id).describe('Empty for anyone but members'),
    askedForRemoval: z.boolean().describe('The host was asked about every guest whom they block'),
    formerMembers: z
      .array(personSchema)
      .describe('For 7 days after losing a seat: the others who were there at that moment'),
    seatAlert: z.boolean().describe('Whether the caller is told when a seat opens'),
    requestNote: z.string().describe('What a pending request says to the host'),
    repeat: z
      .object({ id, startAt: timestamp })
      .nullable()
      .describe('For members: the next meetup that hosts this one again'),
  }),
});

const STORED_ITEM_FIELDS = Object.keys(meetupItemSchema.shape).filter(
  (field) => !['participantCount', 'status'].includes(field)
);

/** `stored` has the two columns that someone sets, and `meetup` the fields that the rest follows from. */
export const statusOfStored = ({ hiddenAt, cancelledAt }, meetup, now) =>
  (hiddenAt && 'hidden') || (cancelledAt && 'cancelled') || statusOf(meetup, now);

export function toMeetupItem(row, now) {
  const item = {};
  for (const field of STORED_ITEM_FIELDS) item[field] = row[field];
  item.participantCount = row.memberIds.length;
  item.status = statusOfStored(row, item, now);
  return item;
}

/** A whole row, with the derived fields that `rules/` reads. */
export const toMeetup = (row, now) => Object.assign({}, row, toMeetupItem(row, now));
