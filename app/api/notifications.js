import { client } from './client';

export const fetchNotifications = async (cursor, signal) =>
  (await client.get('/notifications', { params: { cursor }, signal })).data;

export const markNotifications = (marks) => client.post('/notifications/seen', marks);

export const fetchWaitingNeighbors = async (code, category, signal) =>
  (await client.get(`/me/neighborhoods/${code}/waiting`, { params: { category }, signal })).data;

export const registerDevice = (device) => client.put('/me/devices', device);

// Signing out waits for this, so it gives up early.
export const forgetDevice = (token) =>
  client.delete('/me/devices', { params: { token }, timeout: 2000 });
