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

/**
 * The `people` of one meetup, each with a `tone` of their own for the avatar. Those whose names look
 * the same get the start of their id after it, as "민지 #4f2a", which is the same for every viewer.
 */
export function tellApart(people) {
  const looks = people.map(({ nickname }) => lookOf(nickname ?? ''));
  const taken = new Set();
  return people.map((person, index) => {
    if (taken.size === avatarTones.length) taken.clear();
    let tone = usualToneOf(person.id);
    while (taken.has(tone)) tone = (tone + 1) % avatarTones.length;
    taken.add(tone);

    const look = looks[index];
    const hasNamesake = person.nickname && looks.indexOf(look) !== looks.lastIndexOf(look);
    const tag = hasNamesake ? ` #${person.id.slice(0, TAG_LENGTH)}` : '';
    return { ...person, tone, nickname: person.nickname && person.nickname + tag };
  });
}
