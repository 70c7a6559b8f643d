import { queryClient, refresh } from '../queryClient';
import { afterAccountChange } from './sync/staleQueries.js';

/**
 * After the member's own action, fetches what its `account:changed` event would, without waiting
 * for the socket. If that event has come, the two are one fetch.
 */
export const refreshAccount = (change) => refresh(...afterAccountChange(change, queryClient));
