import * as z from 'zod';
import { areAgesInOrder } from '../age.js';
import {
  AGE_CONDITION,
  CATEGORIES,
  DURATION_MIN,
  GENDER_LIMITS,
  PARTICIPANTS,
  TEXT_LENGTH,
} from '../limits.js';
import { clientId, id, instant, latitude, longitude, text, wholeNumber } from './fields.js';

export const venueFields = {
  placeName: text(TEXT_LENGTH.placeName),
  placeAddress: text(TEXT_LENGTH.placeAddress).optional(),
  placeLat: latitude,
  placeLng: longitude,
};

const meetupFields = z.object({
  title: text(TEXT_LENGTH.title),
  description: text(TEXT_LENGTH.description).optional(),
  category: z.enum(CATEGORIES),
  startAt: instant,
  durationMin: wholeNumber(DURATION_MIN),
  ...venueFields,
  maxParticipants: wholeNumber(PARTICIPANTS),
  minAge: wholeNumber(AGE_CONDITION).nullish(),
  maxAge: wholeNumber(AGE_CONDITION).nullish(),
  genderLimit: z.enum(GENDER_LIMITS).optional(),
  approvalRequired: z.boolean().optional(),
});

const agesInOrder = [areAgesInOrder, { path: ['maxAge'], error: 'ages_reversed' }];

export const newMeetupSchema = meetupFields
  .extend({
    clientId: clientId.optional().describe('One meetup for each: sending it again edits that one'),
    repeatOf: id.optional().describe('A past meetup of the caller, whose members are invited'),
  })
  .refine(...agesInOrder);

export const joinRequestSchema = z.object({
  note: text(TEXT_LENGTH.requestNote).optional().describe('For the host, if they must approve'),
  anyway: z.boolean().optional().describe('Goes ahead after a `blocked_member` refusal'),
});

export const cancellationSchema = z.object({
  reason: text(TEXT_LENGTH.cancelReason)
    .optional()
    .describe('For guests, requesters and those who wait for a seat'),
});

export const meetupEditSchema = meetupFields
  .extend({ note: text(TEXT_LENGTH.hostNote) })
  .partial()
  .refine(...agesInOrder);
