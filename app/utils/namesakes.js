import { avatarTones } from '../palette.js';

const TAG_LENGTH = 4;

const lookOf = (nickname) =>
  nickname
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '');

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

/**
 * The `people` of one meetup, each with a `tone` of their own for the avatar. Those whose names look
 * the same get the start of their id after it, as "민지 #4f2a", which is the same for every viewer.
 */
export function tellApart(people) {
  const looks = people.map(({ nickname }) => lookOf(nickname ?? ''));
  const tones = tonesOf(people.map(({ id }) => id));
  return people.map((person, index) => {
    const tone = tones.get(person.id);
    const look = looks[index];
    const hasNamesake = person.nickname && looks.indexOf(look) !== looks.lastIndexOf(look);
    const tag = hasNamesake ? ` #${person.id.slice(0, TAG_LENGTH)}` : '';
    return { ...person, tone, nickname: person.nickname && person.nickname + tag };
  });
}
