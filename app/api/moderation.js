import { client } from './client';

export const fetchReports = async (status, cursor) =>
  (await client.get('/moderation/reports', { params: { status, cursor } })).data;

export const fetchSummary = async () => (await client.get('/moderation/summary')).data;

export const openCase = async (report) => (await client.post('/moderation/reports', report)).data;

export const actOnReport = async (reportId, ruling) =>
  (await client.post(`/moderation/reports/${reportId}/actions`, ruling)).data;

export const undoReport = async (reportId) =>
  (await client.post(`/moderation/reports/${reportId}/undo`)).data;

export const findPeople = async (q) =>
  (await client.get('/moderation/users', { params: { q } })).data.items;

export const fetchRecord = async (userId) =>
  (await client.get(`/moderation/users/${encodeURIComponent(userId)}`)).data;
