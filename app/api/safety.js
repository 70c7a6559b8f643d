import { client } from './client';

export const fetchBlockedUsers = async () => (await client.get('/blocks')).data.items;

export const blockUser = (userId) => client.put(`/blocks/${userId}`);

export const unblockUser = (userId) => client.delete(`/blocks/${userId}`);

export const createReport = async (report) => (await client.post('/reports', report)).data;

export const fetchAttendanceQuestions = async () => (await client.get('/me/attendance')).data.items;

export const answerAttendance = (meetupId, absentIds) =>
  client.put(`/meetups/${meetupId}/attendance`, { absentIds });
