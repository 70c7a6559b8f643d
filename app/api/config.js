import { client } from './client';

export const fetchConfig = async () => (await client.get('/config')).data;

export const fetchDemo = async () => (await client.get('/demo')).data;
