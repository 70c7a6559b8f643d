// What a query can hold beside a name. It is already cleaned, and its spaces are single.

// The last word is still being typed, so any beginning of 출구 will do.
const EXIT_NUMBER = '(\\d{1,2}(?:-\\d)?)';
const EXITS = [
  new RegExp(`^(\\D.*?역) ?${EXIT_NUMBER}(?: ?[ㅂ버번].*| ?출구.*)?$`),
  new RegExp(`^(\\D.*?) ?${EXIT_NUMBER} ?(?:번 ?(?:[ㅊ추출].*)?|출구.*)$`),
  new RegExp(`^(\\D.*?)(?: station)? exit ?${EXIT_NUMBER}$`, 'i'),
];

// The lists do not say which exits a station has, but none has more than Daegu's 반월당역.
const HIGHEST_EXIT = 23;

/** "망원역 2번 출구" as `{ station: '망원역', exit: '2' }`, or null. */
export function exitIn(text) {
  const [, station, exit] = EXITS.map((pattern) => text.match(pattern)).find(Boolean) ?? [];
  const number = Number.parseInt(exit, 10);
  return number >= 1 && number <= HIGHEST_EXIT ? { station, exit } : null;
}

// Lists write a side street as one word (월드컵로13길), and people often do not.
const SIDE_STREET = /(?<=로) (?=\d+[가-힣]?길)/;
const NUMBERED =
  /(?:^| )([가-힣][^ ]*[로길동리가]) ?(?:지하 ?)?(\d+(?:-\d+)?)(?:번지)?(?=$|[ ,(-])/;
const ROAD = /(?:^| )([가-힣][^ ]+[로길])$/;

/** "마포구 월드컵로 74" as `{ street: '월드컵로', number: '74' }`, a road without a number, or null. */
export function addressIn(text) {
  const joined = text.replace(SIDE_STREET, '');
  const [, street, number] = joined.match(NUMBERED) ?? joined.match(ROAD) ?? [];
  return street ? { street, number } : null;
}

const NEAR = /^(근처|주변|인근|부근|앞|near|in)$/i;

/** The ways to read "합정역 근처 스타벅스" as `where` and `what`. The area stands first or last. */
export function areaReadingsOf(text) {
  const spaced = text.includes(' ') ? text : text.replace(/^(.{2,}?[역동])(?=..)/, '$1 ');
  const words = spaced.split(' ').filter((word) => !NEAR.test(word));
  if (words.length < 2) return [];
  return [
    { where: words[0], what: words.slice(1) },
    { where: words.at(-1), what: words.slice(0, -1) },
  ];
}
