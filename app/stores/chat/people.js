import { tellApart } from '../../utils/namesakes.js';

const toldApart = new WeakMap();

/**
 * One of a room's `people`, with a name and a colour that nobody else there has. Null for a deleted
 * account's missing id, and undefined for someone whom the phone has yet to hear of.
 */
export function personIn(people, id) {
  if (!id) return null;
  if (!toldApart.has(people)) {
    const distinct = tellApart(Object.values(people));
    toldApart.set(people, new Map(distinct.map((person) => [person.id, person])));
  }
  return toldApart.get(people).get(id);
}
