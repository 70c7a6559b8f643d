import { measurePhotos } from './intake.js';
import { sweepUploads } from './uploads.js';

export default async function photoJobs({ services }) {
  const { db, settings, budgets } = services;
  budgets.photo_bytes = async () => ({
    spent: await measurePhotos(db),
    size: settings.photoStorageBytes,
  });
  await sweepUploads();
}
