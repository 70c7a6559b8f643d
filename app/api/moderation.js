import { client } from './client';

export const fetchReports = async (status, cursor) =>
  (await client.get('/moderation/reports', { params: { status, cursor } })).data;

export const actOnReport = async (reportId, type) =>
  (await client.post(`/moderation/reports/${reportId}/actions`, { type })).data;

export const undoReport = async (reportId) =>
  (await client.post(`/moderation/reports/${reportId}/undo`)).data;
