import { client } from './client';

export async function uploadPhoto({ base64 }) {
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  await client.put('/me/photo', bytes.buffer, {
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: 60_000,
  });
}

export const removePhoto = () => client.delete('/me/photo');
