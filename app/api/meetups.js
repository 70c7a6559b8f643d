import { client } from './client';

// An id can come from a link, so it must not be able to name another path.
const pathOf = (meetupId) => `/meetups/${encodeURIComponent(meetupId)}`;

export const createMeetup = async (input) => (await client.post('/meetups', input)).data;

export const fetchMeetup = async (meetupId) => (await client.get(pathOf(meetupId))).data;

export const editMeetup = async (meetupId, edit) =>
  (await client.patch(pathOf(meetupId), edit)).data;

/** The meetup that a save with `clientId` made, or null. */
export async function fetchCreatedWith(clientId) {
  const [item] = (await client.get('/me/meetups', { params: { clientId } })).data.items;
  return item ? fetchMeetup(item.id) : null;
}

/** `request` may hold a `note` for the host, and `anyway` after a `blocked_member` refusal. */
export const joinMeetup = async (meetupId, request) =>
  (await client.post(`${pathOf(meetupId)}/join`, request)).data;

export const setSeatAlert = async (meetupId, on) =>
  (await client[on ? 'put' : 'delete'](`${pathOf(meetupId)}/seat-alert`)).data;

export const leaveMeetup = async (meetupId) =>
  (await client.post(`${pathOf(meetupId)}/leave`)).data;

export const cancelMeetup = async (meetupId, cancellation) =>
  (await client.post(`${pathOf(meetupId)}/cancel`, cancellation)).data;

export const fetchJoinRequests = async (meetupId) =>
  (await client.get(`${pathOf(meetupId)}/requests`)).data.items;

/** `answer` is approve or reject. */
export const answerJoinRequest = (meetupId, userId, answer) =>
  client.post(`${pathOf(meetupId)}/requests/${userId}/${answer}`);

export const removeParticipant = (meetupId, userId) =>
  client.delete(`${pathOf(meetupId)}/participants/${userId}`);

export const askForRemoval = (meetupId) => client.post(`${pathOf(meetupId)}/removal-requests`);
