import { client } from './client';

export const fetchUnseenNotifications = async (cursor) =>
  (await client.get('/notifications', { params: { unseen: true, cursor } })).data;

export const markNotificationsSeen = (ids) => client.post('/notifications/seen', { ids });

export const registerDevice = (device) => client.put('/me/devices', device);

// Signing out waits for this, so it gives up early.
export const forgetDevice = (token) =>
  client.delete('/me/devices', { params: { token }, timeout: 2000 });
