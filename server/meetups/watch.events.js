import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { watchOnly } from '../realtime/watchOnly.js';
import { meetupRoom } from '../meetupStore/changes.js';
import { findMeetup, requireVisible } from '../meetupStore/visibility.js';

export default async function watchEvents(api) {
  const { db, realtime } = api.services;

  realtime.on(
    'watch_meetup',
    { schema: z.object({ meetupId: id.nullable() }) },
    async ({ meetupId }, { socket, viewer }) => {
      if (meetupId) await requireVisible(db, await findMeetup(db, meetupId), viewer.id);
      watchOnly(socket, meetupRoom, meetupId ? [meetupId] : []);
    }
  );
}
