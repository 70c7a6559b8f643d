import { client } from './client';

export const requestCode = async (phone) => (await client.post('/auth/code', { phone })).data;

export const createSession = async (phone, code, attempt) =>
  (await client.post('/auth/session', { phone, code, ...attempt })).data;

export const renewToken = async () => (await client.post('/auth/renew')).data.token;

export const revokeToken = (token) =>
  client.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });

export const revokeOtherTokens = () => client.delete('/auth/other-sessions');

export const fetchMe = async () => (await client.get('/me')).data;

export const createProfile = async (profile) => (await client.put('/me/profile', profile)).data;
