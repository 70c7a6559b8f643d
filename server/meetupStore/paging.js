import { id } from '../../rules/schemas/fields.js';
import { cursorOf, cursorTime } from '../http/paging.js';

/** A meetup's place in a list is `[start, id]`, so a page can break inside a tie. */
export const meetupCursor = cursorOf(cursorTime, id);
