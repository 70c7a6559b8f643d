import { client } from './client';

export const postNeighborhood = async (claim) =>
  (await client.post('/me/neighborhoods', claim)).data;

export const deleteNeighborhood = (code) => client.delete(`/me/neighborhoods/${code}`);

/** `categories` is empty for all of them, and null for no alert. */
export function putNearbyAlert(code, categories) {
  const path = `/me/neighborhoods/${code}/alert`;
  return categories ? client.put(path, { categories }) : client.delete(path);
}
