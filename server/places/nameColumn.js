// Public lists head a name column with what it names, then 명: 시장명, 관광지명, 시도명, 관리기관명.
const NAME_HEADING = /^(.*?)(?:명|명칭|이름|name|nm)(?:한글|국문|ko|kor)?$/;

// What such a heading names when it is not the place itself.
const NOT_THE_PLACE = [
  // A district or an address.
  /시도|시군|군구|자치구|읍면|행정|법정|지역|권역|도로|주소|소재지|국가|^[시도군구동리]$/,
  /city|district|province|region|country|county|street|road|ctprvn|signgu|emd/,
  // A body or person in charge.
  /관리|운영|제공|담당|소관|관할|주최|주관|후원|대표|소유|부서|단체|agency|owner|manag|operator|instt/,
  // A class, a description, or the name in another script.
  /분류|구분|유형|종류|업종|업태|상태|품목|노선|영문|영어|한자|파일|^(.*[^시])?설$|type|category|file|eng/,
];

/** The indexes of the headings, already without spaces or capitals, that may hold a place's name. */
export const nameColumnsIn = (headings) =>
  headings.flatMap((heading, index) => {
    const named = heading.match(NAME_HEADING)?.[1];
    return named === undefined || NOT_THE_PLACE.some((other) => other.test(named)) ? [] : [index];
  });
