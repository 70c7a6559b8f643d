// Where the path of an address ends. Korean puts no space before an ending, so Hangul that touches
// an address may be part of it ("?q=GS25망원점") or the sentence going on ("/abc123입니다").

/** Hangul syllables, kana and hanja: the scripts that may touch an address with no space. */
export const EAST_ASIAN = '가-힣ぁ-ゖァ-ヺー一-鿿';
/** A letter, mark or digit of any other script. Loose jamo, as in "ㅋㅋ", are never in an address. */
export const LETTER = `(?![${EAST_ASIAN}ㄱ-ㆎ])[\\p{Alphabetic}\\p{M}\\p{N}]`;

const PIECE = new RegExp(`([${EAST_ASIAN}]+)|[!#-;=?-[\\]-_a-~]|${LETTER}`, 'uy');
const CLOSING_PUNCTUATION = /[.,!?;:'*~^([{]/;
// The patterns below see only this much on either side, so that no text can make them slow.
const CONTEXT = 40;

const PARTICLE = '[은는이가을를에의와과로랑도만나요야임다고]';
const LONGER_ENDING =
  '에서|에게|으로|부터|까지|처럼|보다|말고|하고|라고|라는|인데|인가|인지|입니[다까]|이[랑야에]|예요|에요|네요';
const ONLY_AN_ENDING = new RegExp(`^(?:${LONGER_ENDING}|${PARTICLE}){1,3}$`);
const LIKE_A_SENTENCE = new RegExp(
  `^(?:${LONGER_ENDING}|[여요거저]기|이거|참고|확인|링크|클릭|보[고면]|[ぁ-ゖ])|(?:[요죠봐줘]|니[다까]|어때|[가보하]자)$`
);
const MORE_ADDRESS = /^(?:[/&=%+_#?-][\w%]|[/+_][가-힣]|\.[a-z]{2,4}(?![\w.:]))/i;
const PART_WITH_HANGUL = new RegExp(`[${EAST_ASIAN}][^/?&=#]*$`);
const SEARCH_TERM =
  /(?:[?&](?:q|\w*query|\w*keyword|search\w*)=|\/(?:search|wiki|w|tags?)\/)[^/?&#]*$/i;
// Nobody adds a word to a code such as "5xYz12Ab" or "1234567".
const CODE = /(?=[a-z]*\d)[a-z0-9]{6,}$/i;

function isPartOfAddress(word, before, after) {
  if (!/[a-z0-9]$/i.test(before) || MORE_ADDRESS.test(after)) return true;
  const isEnding = ONLY_AN_ENDING.test(word);
  // One syllable may be the name's own, as in "을지로3가".
  if (PART_WITH_HANGUL.test(before)) return !isEnding || word.length === 1;
  if (isEnding) return false;
  return SEARCH_TERM.test(before) || !(CODE.test(before) || LIKE_A_SENTENCE.test(word));
}

/** The index at which the path, query and fragment that begin at `start` end. */
export function endOfPath(text, start) {
  let openBrackets = 0;
  let end = start;
  PIECE.lastIndex = start;
  for (let match; (match = PIECE.exec(text)); end = PIECE.lastIndex) {
    const [piece, word] = match;
    if ('([{'.includes(piece)) openBrackets += 1;
    if (')]}'.includes(piece)) openBrackets -= 1;
    if (openBrackets < 0) break;
    if (!word) continue;
    const before = text.slice(Math.max(start, end - CONTEXT), end);
    const after = text.slice(PIECE.lastIndex, PIECE.lastIndex + CONTEXT);
    if (!isPartOfAddress(word, before, after)) break;
  }
  while (CLOSING_PUNCTUATION.test(text[end - 1])) end -= 1;
  return end;
}
