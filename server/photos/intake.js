import { sql } from 'kysely';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { readPicture } from './pictures.js';
import { refusePhoto } from './refusals.js';
import { acceptUploads } from './uploads.js';

/** The bytes of all stored photos. Their lengths are in the rows, so no picture is read. */
export async function measurePhotos(db) {
  const { rows } = await sql`
    select coalesce(sum(octet_length(jpeg)), 0)::float8 as bytes
    from (select jpeg from message_photos union all select jpeg from photos) stored`.execute(db);
  return rows[0].bytes;
}

/** `reserve(bytes)` measures the store at most once a minute, and counts on from there. */
function createBudget({ db, clock, settings, log }) {
  let latest;

  async function measure() {
    const measurement = { at: clock.now(), spent: await measurePhotos(db), hasWarned: false };
    return (latest = measurement);
  }

  return async (bytes) => {
    const use = Math.abs(clock.now() - latest?.at) < MINUTE_MS ? latest : await measure();
    if (use.spent + bytes > settings.photoStorageBytes) {
      if (!use.hasWarned) log.warn('photos are being refused: PHOTO_STORAGE_MB is used up');
      use.hasWarned = true;
      // Old photos are erased every hour.
      throw refusePhoto('photo_storage_full', { retryAfterS: HOUR_MS / 1000 });
    }
    use.spent += bytes;
  };
}

/**
 * Makes a plugin's routes take pictures. The result, `takePhoto(request, store)`, reads the body as
 * `shape`, and calls `store(picture)` if that fits the sender's shares and the service's budget.
 */
export function createPhotoIntake(api, shape) {
  const { shares } = api.services;
  const reserve = createBudget(api.services);
  acceptUploads(api);

  return async (request, store) => {
    const userId = request.viewer.id;
    const release = shares.hold('uploads', userId);
    const picture = await readPicture(request, shape).finally(release);
    return shares.spendOn([['photoBytes', userId, picture.jpeg.length]], async () => {
      await reserve(picture.jpeg.length);
      return store(picture);
    });
  };
}
