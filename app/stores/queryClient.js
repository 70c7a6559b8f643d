import { isAppActive } from '../device/appState';
import { createQueryClient } from './live/sync/queries.js';
import { createRefresher } from './live/sync/refresher.js';

export const queryClient = createQueryClient();

export const refresher = createRefresher(queryClient, isAppActive);
export const { refresh } = refresher;
