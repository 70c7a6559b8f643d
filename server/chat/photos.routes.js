import { photoSendSchema } from '../../rules/schemas/chat.js';
import { standingOf } from '../../rules/standing.js';
import { idParams } from '../http/schemas.js';
import { createPhotoIntake } from '../photos/intake.js';
import { requireSeat } from '../messageStore/membership.js';
import { checkPhoto, readMessagePhoto, requirePhotoAccess, storePhoto } from './photos.js';
import { messageParams, messageSchema } from '../messageStore/shapes.js';

export default async function chatPhotoRoutes(api) {
  const { db, clock, inTransaction, shares } = api.services;
  const takePhoto = createPhotoIntake(api, 'chat');

  api.post('/api/meetups/:id/photos', {
    config: { access: 'active' },
    schema: {
      summary: "Send a photo. The body is the picture's bytes, at most 10 MB",
      params: idParams,
      querystring: photoSendSchema,
      response: { 200: messageSchema },
    },
    async handler(request) {
      const { viewer, params, query } = request;
      await shares.spend('chatPhotos', viewer.id);
      const send = { ...query, meetupId: params.id, senderId: viewer.id };
      // Nothing is decoded for a repeat or a refusal. The checks run again under the lock.
      const seat = await requireSeat(db, params.id, viewer.id);
      const earlier = await checkPhoto({ db, now: clock.now() }, seat, send);
      if (earlier) return earlier;
      return takePhoto(request, (picture) => inTransaction((tx) => storePhoto(tx, send, picture)));
    },
  });

  api.get('/api/meetups/:id/messages/:messageId/photo', {
    schema: { summary: "A message's photo, as JPEG", params: messageParams },
    async handler({ viewer, params, headers }, reply) {
      const isModerator =
        viewer.role === 'moderator' && standingOf(viewer, clock.now()) === 'active';
      await requirePhotoAccess(db, params, { userId: viewer.id, isModerator });
      // A kept copy is shown again only after the check above.
      const etag = `"${params.messageId}"`;
      reply.header('cache-control', 'private, no-cache').header('etag', etag);
      if (headers['if-none-match'] === etag) return reply.code(304).send();
      const jpeg = await readMessagePhoto(db, params.messageId);
      return reply.type('image/jpeg').send(jpeg);
    },
  });
}
