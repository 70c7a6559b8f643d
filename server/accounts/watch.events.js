import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { watchOnly } from '../realtime/watchOnly.js';
import { profileRoom } from './announcements.js';

export default async function watchEvents(api) {
  api.services.realtime.on(
    'watch_user',
    { schema: z.object({ userId: id.nullable() }) },
    ({ userId }, { socket, viewer }) => {
      // A refusal would tell of the block.
      const mayHear = userId && !viewer.blockedEitherWayIds.includes(userId);
      watchOnly(socket, profileRoom, mayHear ? [userId] : []);
    }
  );
}
