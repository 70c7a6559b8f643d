export { MEETUP_LISTS } from './staleQueries.js';
