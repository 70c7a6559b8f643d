import * as z from 'zod';
import { TEXT_LENGTH } from '../limits.js';
import { clientId, id, instant, text } from './fields.js';
import { venueFields } from './meetup.js';

const sendFields = { clientId, replyToId: id.nullish() };

export const sendSchema = z.object({
  meetupId: id,
  text: text(TEXT_LENGTH.message),
  ...sendFields,
});

export const photoSendSchema = z.object(sendFields);

const VENUE_PARTS = ['placeName', 'placeLat', 'placeLng'];

export const proposalSchema = z
  .object({ startAt: instant, ...venueFields })
  .partial()
  .extend({ clientId })
  .check(({ value, issues }) => {
    const missing = VENUE_PARTS.filter((field) => value[field] === undefined);
    const isTimeOnly =
      value.startAt && missing.length === VENUE_PARTS.length && value.placeAddress === undefined;
    if (isTimeOnly) return;
    for (const field of missing) {
      issues.push({ code: 'custom', message: 'required', path: [field], input: value });
    }
  });
