import { meSchema, readMe } from '../accounts/me.js';
import { lockOwnAccount } from '../accounts/users.js';
import { sendError } from '../http/errors.js';
import { idParams } from '../http/schemas.js';
import { readPhoto, setPhoto } from './photos.js';
import { MAX_UPLOAD_BYTES, refusePhoto, toPortrait } from './portrait.js';

const UPLOADS_PER_USER = { count: 20, perSeconds: 3600 };

export default async function photoRoutes(api) {
  const { services } = api;
  const spendUpload = services.defineLimit('photo', UPLOADS_PER_USER);

  // Phones label a picked file wrongly or not at all, so only its bytes say what it is.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => body);

  async function changePhoto(userId, jpeg) {
    await services.inTransaction(async (work) => {
      await lockOwnAccount(work, userId);
      await setPhoto(work, userId, jpeg);
    });
    return readMe(services, userId);
  }

  api.put(
    '/api/me/photo',
    {
      config: { access: 'active' },
      bodyLimit: MAX_UPLOAD_BYTES,
      onRequest: async ({ viewer }) => void (await spendUpload(viewer.id)),
      errorHandler: (error, ...exchange) =>
        sendError(error.statusCode === 413 ? refusePhoto('photo_too_large') : error, ...exchange),
      schema: {
        summary: "Set the profile photo. The body is the picture's bytes, at most 10 MB",
        response: { 200: meSchema },
      },
    },
    async ({ viewer, body }) => changePhoto(viewer.id, await toPortrait(body))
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
      const jpeg = await readPhoto(services.db, 'id', params.id);
      if (!jpeg) throw refusePhoto('not_found');
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=86400').send(jpeg);
    }
  );
}
