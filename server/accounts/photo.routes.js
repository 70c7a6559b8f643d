import { createMeReader, meSchema } from './me.js';
import { lockOwnAccount } from '../users/users.js';
import { idParams } from '../http/schemas.js';
import { readPhoto, setPhoto } from '../photos/photos.js';
import { createPhotoIntake } from '../photos/intake.js';
import { refusePhoto } from '../photos/refusals.js';

export default async function photoRoutes(api) {
  const { services } = api;
  const readMe = createMeReader(services);
  const takePhoto = createPhotoIntake(api, 'portrait');

  async function changePhoto(userId, jpeg) {
    await services.inTransaction(async (tx) => {
      await lockOwnAccount(tx, userId);
      await setPhoto(tx, userId, jpeg);
    });
    return readMe(userId);
  }

  api.put(
    '/api/me/photo',
    {
      config: { access: 'active' },
      schema: {
        summary: "Set the profile photo. The body is the picture's bytes, at most 10 MB",
        response: { 200: meSchema },
      },
    },
    async (request) => {
      await services.shares.spend('profilePhotos', request.viewer.id);
      return takePhoto(request, ({ jpeg }) => changePhoto(request.viewer.id, jpeg));
    }
  );

  api.delete(
    '/api/me/photo',
    { schema: { summary: 'Remove the profile photo', response: { 200: meSchema } } },
    async ({ viewer }) => {
      await services.shares.spend('profilePhotos', viewer.id);
      return changePhoto(viewer.id);
    }
  );

  // A browser sends no token for an image. The id is random, and only members are told it.
  api.get(
    '/api/photos/:id',
    { config: { access: 'public' }, schema: { summary: 'A photo, as JPEG', params: idParams } },
    async ({ params }, reply) => {
      const jpeg = await readPhoto(services.db, params.id);
      if (!jpeg) throw refusePhoto('not_found');
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=86400').send(jpeg);
    }
  );
}
