import { client } from './client';

export const fetchUser = async (userId) => (await client.get(`/users/${userId}`)).data;

export const updateMe = (changes) => client.patch('/me', changes);

export async function uploadPhoto({ base64 }) {
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  await client.put('/me/photo', bytes.buffer, {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: 60_000,
  });
}

export const removePhoto = () => client.delete('/me/photo');

export const fetchMyMeetups = async (role, cursor) =>
  (await client.get('/me/meetups', { params: { role, cursor } })).data;

export const deleteAccount = () => client.delete('/me');
