import { createHmac } from 'node:crypto';
import { sql } from 'kysely';
import { readPhoto } from '../photos/photos.js';

// Outsiders get a guest's photo at an address of its own for each meetup. It matches neither the
// address on the guest's profile nor the one in any other meetup.
const keyOf = (secret, meetupId, photoId) =>
  createHmac('sha256', secret).update(`guest photo:${meetupId}:${photoId}`).digest('base64url');

export const guestPhotoUrl = (secret, meetupId, photoId) =>
  `/api/meetups/${meetupId}/guest-photos/${keyOf(secret, meetupId, photoId)}`;

/** The address works while that guest has a seat, and only until the start. */
export async function readGuestPhoto({ db, clock, secret }, meetupId, key) {
  const { rows } = await sql`
    select photo_id from meetups join users on users.id = any(member_ids)
    where meetups.id = ${meetupId} and photo_id is not null and start_at > ${new Date(clock.now())}
      and cancelled_at is null and hidden_at is null and not requests_paused`.execute(db);
  const guest = rows.find(({ photoId }) => keyOf(secret, meetupId, photoId) === key);
  return guest && readPhoto(db, guest.photoId);
}
