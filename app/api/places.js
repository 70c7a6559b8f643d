import { client } from './client';

export const searchPlaces = async (q, area, signal) =>
  (await client.get('/places', { params: { q, area }, signal })).data.items;

export const searchPlacesForMeetup = async (q, meetupId, signal) =>
  (await client.get(`/meetups/${meetupId}/places`, { params: { q }, signal })).data.items;

export const fetchRecentVenues = async () => (await client.get('/me/venues')).data.items;

export const fetchLandmarks = async (area, layer) =>
  (await client.get('/landmarks', { params: { area, layer } })).data.items;
