// Phone numbers and invitations to other messengers, in text that is in NFKC and lower case.

const pattern = (source) => new RegExp(source.normalize('NFKC'), 'g');

// Not \p{L}, with which these patterns take a second to compile.
const LETTERS = 'a-z가-힣\\u1100-\\u11ff';

const ZERO = '[0o공영ㅇ]';
const ONE = '(?:[1li일ㅣ]|하나)';
const DIGIT = `(?:${ZERO}|${ONE}|[2-9이삼사오육륙칠팔구둘셋넷])`;
// No colon, so that a date with its times, as in "01.06 19:00~21:00", is no number.
const GAP = `(?:[^${LETTERS}\\d:]{0,4}| ?(?:에|다시) ?)`;
const NOT_AFTER_DIGITS = '(?<!\\d[./-]?)';

const MOBILE =
  `${NOT_AFTER_DIGITS}(?:\\+?82${GAP}0?|${ZERO})${GAP}${ONE}${GAP}` +
  `(?:${ZERO}(?:${GAP}${DIGIT}){8}|[16-9][ .-]?\\d{3,4}[ .-]?\\d{4})(?![./-]?\\d)`;
const LANDLINE = `${NOT_AFTER_DIGITS}0(?:2|[3-6][1-5]|70|50\\d)[ .)-]{0,3}\\d{3,4}[ .-]{0,3}\\d{4}(?!\\d)`;

/** Any of `names`, whose letters may stand apart, as in "카.톡". */
const anyOf = (names) =>
  `(?:${names
    .split(' ')
    .map((name) => [...name].join(`[^${LETTERS}]{0,2}`))
    .join('|')})`;

// Nobody names these in an invitation but to lead people there.
const OPEN_ROOM = anyOf(
  '오픈채팅 오픈카톡 오픈톡 오픈챗 옾챗 옾톡 옾카 오톡방 오카방 텔레그램 telegram openchat'
);
const LINK =
  '(?<![a-z])(?:(?:open|pf|qr)\\.kakao\\.com|(?:t|wa|line)\\.me/|lin\\.ee/|discord\\.gg|chat\\.whatsapp\\.com)';

// These also come up in passing ("카톡 없이 만나요"), so they need a handle or a request beside them.
const MESSENGER = anyOf(
  '카카오톡 카톡 까톡 캬톡 ㅋㅏ톡 ㅋ톡 ㅋㅌ 위챗 왓츠앱 디스코드 디엠 kakaotalk katalk wechat whatsapp discord'
);
// And these are also ordinary words, or their beginnings.
const SHORT_NAME = `(?<![${LETTERS}])${anyOf('라인 텔레 톡 디코 kakao line dm')}`;
const ID = '(?:아이디(?!어)|아디|id(?![a-z]))';
const REQUEST = `(?:(?:으?로|은|는) ?)?(?:${ID}|주세요|줘|연락|문의|친추|친구 ?추가|초대|me(?![a-z]))`;
const HANDLE = '[a-z][a-z0-9_.]{3,}';
const BETWEEN = `[^${LETTERS}\\d]{0,4}`;
// "오픈채팅은 안 해요" says the opposite.
const NOT_DENIED = '(?![가-힣]{0,3} ?(?:금지|사절|없|안 ?[해하합받]|마세))';

export const CONTACT_PATTERNS = [
  MOBILE,
  LANDLINE,
  OPEN_ROOM + NOT_DENIED,
  LINK,
  `${MESSENGER}${BETWEEN}(?:${REQUEST}${NOT_DENIED}|(?:으?로 ?)?(?:추가|오세요)|${HANDLE})`,
  `${SHORT_NAME}(?:${BETWEEN}${REQUEST}${NOT_DENIED}| ?[:@] ?@?${HANDLE}| [a-z]+[_\\d][a-z_\\d]+)`,
  `(?:add|text|message|contact|find|dm) me (?:on|at|via) (?:${MESSENGER}|${SHORT_NAME})`,
].map(pattern);
