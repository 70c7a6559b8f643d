import { createQueryClient } from './live/sync/queries.js';
import { createRefresher } from './live/sync/refresher.js';

export const queryClient = createQueryClient();

export const refresher = createRefresher(queryClient);
export const { refresh } = refresher;
