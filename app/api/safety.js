import { client } from './client';

export const fetchBlockedUsers = async () => (await client.get('/blocks')).data.items;

export const blockUser = (userId) => client.put(`/blocks/${userId}`);

export const unblockUser = (userId) => client.delete(`/blocks/${userId}`);

export const createReport = async (report) => (await client.post('/reports', report)).data;

export const fetchAttendanceQuestions = async () => (await client.get('/me/attendance')).data.items;

export const answerAttendance = (meetupId, absentIds) =>
  client.put(`/meetups/${meetupId}/attendance`, { absentIds });

// An id can come from a link, so it must not be able to name another path.
const leftPathOf = (meetupId) => `/me/left-meetups/${encodeURIComponent(meetupId)}`;

export const fetchLeftMeetups = async () => (await client.get('/me/left-meetups')).data.items;

export const fetchLeftMeetup = async (meetupId) => (await client.get(leftPathOf(meetupId))).data;

export const fetchLeftLines = async (meetupId, cursor) =>
  (await client.get(`${leftPathOf(meetupId)}/messages`, { params: { cursor } })).data;
