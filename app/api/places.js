import { client } from './client';

export const searchPlaces = async (q, area, signal) =>
  (await client.get('/places', { params: { q, area }, signal })).data.items;
