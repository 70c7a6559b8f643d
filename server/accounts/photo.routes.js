import { createMeReader, meSchema } from './me.js';
import { lockOwnAccount } from '../users/users.js';
import { idParams } from '../http/schemas.js';
import { readPhoto, setPhoto } from '../photos/photos.js';
import { readPicture, squareOf } from '../photos/pictures.js';
import { refusePhoto } from '../photos/refusals.js';
import { acceptUploads } from '../photos/uploads.js';

const UPLOADS_PER_USER = { count: 20, perSeconds: 3600 };
const PORTRAIT = squareOf(512);

export default async function photoRoutes(api) {
  const { services } = api;
  const readMe = createMeReader(services);
  const spendUpload = services.defineLimit('photo', UPLOADS_PER_USER);

  acceptUploads(api);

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
      await spendUpload(request.viewer.id);
      const { jpeg } = await readPicture(request, PORTRAIT);
      return changePhoto(request.viewer.id, jpeg);
    }
  );

  api.delete(
    '/api/me/photo',
    { schema: { summary: 'Remove the profile photo', response: { 200: meSchema } } },
    ({ viewer }) => changePhoto(viewer.id)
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
