import { client } from './client';

export const postNeighborhood = async (claim) =>
  (await client.post('/me/neighborhoods', claim)).data;

export const deleteNeighborhood = (code) => client.delete(`/me/neighborhoods/${code}`);
