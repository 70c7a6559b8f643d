const TAG_LENGTH = 4;

const lookOf = (nickname) =>
  nickname
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '');

/**
 * What `person` is called among the `people` of one meetup. If another's nickname looks the same, the
 * start of the id follows it, as "민지 #4f2a", which is the same for every viewer.
 */
export function nameAmong({ id, nickname }, people) {
  if (!nickname) return nickname;
  const look = lookOf(nickname);
  const hasNamesake = people.some((one) => one.id !== id && lookOf(one.nickname ?? '') === look);
  return hasNamesake ? `${nickname} #${id.slice(0, TAG_LENGTH)}` : nickname;
}
