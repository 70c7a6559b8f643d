import { MINUTE_MS } from '../../rules/time.js';
import { client } from './client';

/** As bytes, since with its photos it can be large and is only passed on. */
export const fetchPersonalData = async () =>
  (await client.get('/me/export', { responseType: 'arraybuffer', timeout: 5 * MINUTE_MS })).data;
