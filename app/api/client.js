import { createClient } from './createClient.js';
import { serverUrl } from './serverUrl';

/** Paths are relative to /api, as in `(await client.get('/me')).data`. Rejects with ApiError. */
export const { client, getToken, setToken, observeClient } = createClient(serverUrl);
