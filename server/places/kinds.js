export const PLACE_KINDS = [
  'station',
  'park',
  'library',
  'cafe',
  'restaurant',
  'bar',
  'study',
  'sport',
  'leisure',
  'other',
];

// Against a shop's three levels of trade, as "음식 > 주점 > 생맥주 전문". The first match decides.
// Hostess bars and staff canteens are filed under food, and are no place to meet strangers.
const TRADES = [
  [null, /유흥 ?주점$|룸살롱|단란|나이트|구내 ?식당$|배달|출장|성인|무도|고시원$/],
  ['study', /독서실|스터디/],
  ['cafe', /카페|커피|찻집|비알코올|빵|제과|빙수/],
  ['bar', /주점|호프|맥주/],
  ['restaurant', /^음식/],
  [null, /^(소매|도매|제조|수리|숙박|부동산)(?!.*서점)/],
  [
    'sport',
    /요가|필라테스|무술|헬스|볼링|당구|탁구|테니스|수영|골프|스쿼시|클라이밍|스포츠 ?(서비스|시설)/,
  ],
  ['leisure', /노래방|PC방|게임|오락실|기원$|만화|영화관|서점|공방|레크리에이션|사회교육/],
];

/** The kind of a shop in this trade, or null where people do not meet. */
export const kindOfTrade = (trade) =>
  TRADES.find(([, pattern]) => pattern.test(trade))?.[0] ?? null;

const SEARCH_WORDS = {
  park: /^(공원|park)$/,
  library: /^(도서관|library)$/,
  cafe: /^(카페|까페|커피|커피숍|cafe|coffee)$/,
  restaurant: /^(식당|음식점|맛집|밥집|restaurant)$/,
  bar: /^(술집|주점|호프|호프집|bar|pub)$/,
  study: /^(스터디|스터디카페|스터디룸|독서실)$/,
};

/** The kind of place that a search word stands for, as 술집 does for bars. */
export const kindAskedFor = (word) =>
  PLACE_KINDS.find((kind) => SEARCH_WORDS[kind]?.test(word.toLowerCase()));
