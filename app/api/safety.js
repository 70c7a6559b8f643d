import { client } from './client';

export async function fetchBlockedUsers() {
  const people = [];
  let cursor;
  do {
    const { items, next } = (await client.get('/blocks', { params: { cursor } })).data;
    people.push(...items);
    cursor = next;
  } while (cursor);
  return people;
}

export const blockUser = (userId) => client.put(`/blocks/${userId}`);

export const unblockUser = (userId) => client.delete(`/blocks/${userId}`);

export const createReport = async (report) => (await client.post('/reports', report)).data;
