import { CONTACT_PATTERNS } from './contacts.js';
import { createMatcher } from './matcher.js';
import { BLOCKED, INNOCENT } from './words.js';

const folded = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{DI}\p{Me}]/gu, '');
const isSpelled = (word) => /^[\p{L}\s]+$/u.test(word);

/** Makes the function that lists what a public text may not hold. `ownWords` are the operator's. */
export function createWordFilter(ownWords = []) {
  const matchers = [
    createMatcher({ blocked: BLOCKED.filter(isSpelled), innocent: INNOCENT }),
    createMatcher({ blocked: ownWords.filter(isSpelled), innocent: [] }),
  ];
  // Without its digits or signs, such a word ("bet365") would be another, ordinary one.
  const literals = [...BLOCKED, ...ownWords].filter((word) => !isSpelled(word)).map(folded);

  return (text) => {
    const plain = folded(text);
    return [
      ...matchers.flatMap((findWords) => findWords(text)),
      ...literals.filter((literal) => plain.includes(literal)),
      ...CONTACT_PATTERNS.flatMap((pattern) => plain.match(pattern) ?? []),
    ];
  };
}
