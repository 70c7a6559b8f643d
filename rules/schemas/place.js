import { TEXT_LENGTH } from '../limits.js';
import { text } from './fields.js';

/** A search may be a whole address. */
export const placeQuery = text(TEXT_LENGTH.placeAddress);
