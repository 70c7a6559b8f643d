import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { watchOnly } from '../realtime/watchOnly.js';
import { profileRoom } from '../meetupStore/profileChanges.js';

export default async function watchEvents(api) {
  api.services.realtime.on(
    'watch_user',
    { schema: z.object({ userId: id.nullable() }) },
    // A block changes nothing here: either side can still open the other's profile.
    ({ userId }, { socket }) => watchOnly(socket, profileRoom, userId ? [userId] : [])
  );
}
