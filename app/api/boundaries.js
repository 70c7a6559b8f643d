import { client } from './client';

// Sent without the token, so that the tile someone stands in is tied to no account.
const withoutToken = (body, headers) => void headers.delete('Authorization');

export const fetchTile = async (tile, edition) =>
  (await client.get(`/boundaries/${tile}`, { params: { edition }, transformRequest: withoutToken }))
    .data;
