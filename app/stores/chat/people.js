import { tellApart } from '../../utils/namesakes.js';

const toldApart = new WeakMap();

/**
 * One of a room's `people`, with a name and a colour that nobody else there has. Null for a deleted
 * account's missing id, and undefined for someone whom the phone has yet to hear of.
 */
export function personIn(people, id) {
  if (!id) return null;
  if (!toldApart.has(people)) {
    const inOrder = Object.keys(people)
      .sort()
      .map((one) => people[one]);
    toldApart.set(people, new Map(tellApart(inOrder).map((person) => [person.id, person])));
  }
  return toldApart.get(people).get(id);
}
