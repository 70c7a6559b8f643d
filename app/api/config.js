import { client } from './client';

export const CONFIG_PATH = '/config';

// It also tells whether the server is there, so it gives up early.
export const fetchConfig = async () => (await client.get(CONFIG_PATH, { timeout: 8000 })).data;

export const fetchDemo = async () => (await client.get('/demo')).data;
