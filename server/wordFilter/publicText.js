import { sql } from 'kysely';
import { venueOf } from '../../rules/distance.js';
import { searchPlaces } from '../places/search.js';
import { invalidInput, Refusal } from '../runtime/Refusal.js';
import { readOwnWords } from './ownWords.js';
import { isReservedName } from './reservedNames.js';
import { createWordFilter } from './wordFilter.js';

const PROFILE = ['nickname', 'bio'];
const VENUE = ['placeName', 'placeAddress'];
const MEETUP = ['title', 'description', ...VENUE];

const ownProfile = (db, { claims }) =>
  db.selectFrom('users').select(PROFILE).where('id', '=', claims.sub);

const seatedMeetup = (db, { claims, params }) =>
  db
    .selectFrom('meetups')
    .select([...MEETUP, 'placeLat', 'placeLng'])
    .where('id', '=', params.id)
    .where(sql`${claims.sub} = any(member_ids) and hidden_at is null`);

const ownRequest = (db, { claims, params }) =>
  db
    .selectFrom('participations')
    .select('requestNote as note')
    .where('meetupId', '=', params.id)
    .where('userId', '=', claims.sub);

/** By route: the fields that strangers may read, and the query for what they hold now. */
const PUBLIC_TEXT = {
  'PUT /api/me/profile': [PROFILE, ownProfile],
  'PATCH /api/me': [PROFILE, ownProfile],
  'POST /api/meetups': [MEETUP],
  'PATCH /api/meetups/:id': [MEETUP, seatedMeetup],
  'POST /api/meetups/:id/proposals': [VENUE, seatedMeetup],
  'POST /api/meetups/:id/join': [['note'], ownRequest],
  'POST /api/meetups/:id/cancel': [['reason']],
};

async function findImportedVenue(services, meetup) {
  if (!meetup.placeName || !meetup.placeLat || !meetup.placeLng) return undefined;
  const places = await searchPlaces(services, meetup.placeName, venueOf(meetup));
  return places.find(({ name }) => name === meetup.placeName);
}

/** Refuses public text with a blocked word or a reserved name, before any route's handler sees it. */
export async function filterPublicText(api) {
  const { db, settings } = api.services;
  const blockedWordsIn = createWordFilter(await readOwnWords(settings.blockedWordsFile));

  async function check(request, fields, selectStored) {
    const { body } = request;
    const suspect = fields.filter((field) => blockedWordsIn(body?.[field] ?? '').length > 0);
    const isReserved = isReservedName(body?.nickname ?? '');
    if (suspect.length === 0 && !isReserved) return;
    const stored = await selectStored?.(db, request).executeTakeFirst();
    if (isReserved && body.nickname !== stored?.nickname) {
      throw invalidInput([{ path: ['nickname'], message: 'name_reserved' }]);
    }
    const venue = await findImportedVenue(api.services, { ...stored, ...body });
    const wordsIn = (text) => blockedWordsIn(venue ? text.replaceAll(venue.name, ' ') : text);
    for (const field of suspect.filter((one) => body[one] !== venue?.address)) {
      // What a field holds already may stay while the rest of it is edited.
      const kept = wordsIn(stored?.[field] ?? '');
      const word = wordsIn(body[field]).find((one) => !kept.includes(one));
      if (word) {
        throw new Refusal(400, 'blocked_word', `${field} may not hold "${word}".`, { field, word });
      }
    }
  }

  api.addHook('onRoute', (route) => {
    const row = PUBLIC_TEXT[`${route.method} ${route.url}`];
    if (row)
      route.preHandler = [route.preHandler ?? [], (request) => check(request, ...row)].flat();
  });
}
