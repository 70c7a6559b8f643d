import { client } from './client';

export const fetchPolicy = async (language) =>
  (await client.get('/policy', { params: { language } })).data;

export const fetchInvitation = async (meetupId) =>
  (await client.get(`/meetups/${meetupId}/invitation`)).data;
