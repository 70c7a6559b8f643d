import { nameAmong } from '../../rules/namesakes.js';
import { avatarTones } from '../palette.js';

/** The index in `avatarTones` that a person has wherever nobody beside them has it too. */
export const usualToneOf = (id) =>
  [...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % avatarTones.length;

/** In the order of the ids, so that each screen gives the same, however it lists them. */
function tonesOf(ids) {
  const taken = new Set();
  function toneOf(id) {
    if (taken.size === avatarTones.length) taken.clear();
    let tone = usualToneOf(id);
    while (taken.has(tone)) tone = (tone + 1) % avatarTones.length;
    taken.add(tone);
    return tone;
  }
  return new Map([...ids].sort().map((id) => [id, toneOf(id)]));
}

/** The `people` of one meetup, each with a name and an avatar's `tone` that nobody else there has. */
export function tellApart(people) {
  const tones = tonesOf(people.map(({ id }) => id));
  return people.map((person) => ({
    ...person,
    tone: tones.get(person.id),
    nickname: nameAmong(person, people),
  }));
}
