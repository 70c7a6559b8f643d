import { kindOfTrade } from './kinds.js';
import { nameColumnsIn } from './nameColumn.js';

// The headings that the publishers use for each field, the preferred one first.
const HEADINGS = {
  station: ['역사명', '역명'],
  park: ['공원명'],
  library: ['도서관명'],
  shop: ['상호명'],
  other: ['개방시설명', '시설명', '장소명', '명칭', '이름', 'name'],
  lat: ['위도', '역위도', 'lat', 'latitude', 'y좌표', '좌표y', 'y'],
  lng: ['경도', '역경도', 'lng', 'lon', 'longitude', 'x좌표', '좌표x', 'x'],
  roadAddress: ['도로명주소', '소재지도로명주소', '역사도로명주소', '주소', 'address'],
  lotAddress: ['지번주소', '소재지지번주소'],
  branch: ['지점명'],
  parkType: ['공원구분'],
  sector: ['상권업종대분류명'],
  trade: ['상권업종중분류명'],
  speciality: ['상권업종소분류명'],
};

/** Lists spell one station as 서면, 서 면, 서면역 and 서면역(2호선). */
function stationName(listed) {
  const name = listed.replaceAll(' ', '');
  const [bracket = ''] = name.match(/\(.*\)/) ?? [];
  const base = name.replace(bracket, '').replace(/역$/, '');
  return `${base}역${/선\)$/.test(bracket) ? '' : bracket}`;
}

// The park list marks these in the name: abolished, and planned but not laid out.
const NOT_OPEN = /(폐지|미조성)\)/;

// For each name column: the row's `{ name, kind }`. No kind means that people do not meet there.
const LAYOUTS = {
  station: (name) => ({ name: stationName(name), kind: 'station' }),
  park(name, field) {
    const type = field('parkType');
    const lacksType = !name.includes('공원') && type.endsWith('공원');
    return {
      name: lacksType ? `${name} ${type}` : name,
      kind: type === '묘지공원' || NOT_OPEN.test(name) ? null : 'park',
    };
  },
  library: (name) => ({ name, kind: 'library' }),
  shop(name, field) {
    const branch = field('branch');
    const trade = ['sector', 'trade', 'speciality'].map(field).filter(Boolean).join(' > ');
    return {
      name: name.includes(branch) ? name : `${name} ${branch}`,
      kind: trade ? kindOfTrade(trade) : 'other',
    };
  },
  other: (name) => ({ name, kind: 'other' }),
};

// No known heading is this long, and normalizing a long run of combining marks takes seconds.
const MAX_HEADING_LENGTH = 100;

const plainHeading = (heading) =>
  heading
    .slice(0, MAX_HEADING_LENGTH)
    .normalize('NFC')
    .toLowerCase()
    .replace(/\(wgs ?84\)|[^\p{L}\p{N}]/gu, '');

function findNameColumn(header, headings, chosen) {
  if (chosen !== undefined) {
    const index = headings.indexOf(plainHeading(chosen));
    return index >= 0 ? { index } : { fault: `has no column headed "${chosen}"` };
  }
  const known = Object.keys(LAYOUTS).flatMap((field) => HEADINGS[field]);
  const index = headings.indexOf(known.find((one) => headings.includes(one)));
  const candidates = index >= 0 ? [index] : nameColumnsIn(headings);
  if (candidates.length === 1) return { index: candidates[0] };
  const names = candidates.map((one) => header[one].trim()).join(', ');
  const cause = names
    ? `has several columns that may be the name (${names})`
    : 'has no column for name';
  return { fault: `${cause}: say which it is with --name-column` };
}

/**
 * What a header row offers: `columns` (field to index), `nameHeading`, `describe`, and the `faults`
 * for which it cannot be used. `nameColumn` is the heading that the operator chose, if any.
 */
export function layoutOf(header, nameColumn) {
  const headings = header.map(plainHeading);
  const name = findNameColumn(header, headings, nameColumn);
  const columns = { name: name.index };
  for (const [field, known] of Object.entries(HEADINGS)) {
    columns[field] = known.map((one) => headings.indexOf(one)).find((index) => index >= 0);
  }
  const kind = Object.keys(LAYOUTS).find((field) => HEADINGS[field].includes(headings[name.index]));
  const faults = [
    columns.lat === undefined && 'has no column for latitude (위도 or lat)',
    columns.lng === undefined && 'has no column for longitude (경도 or lng)',
    name.fault,
  ].filter(Boolean);
  return {
    columns,
    nameHeading: header[name.index]?.trim(),
    describe: LAYOUTS[kind ?? 'other'],
    faults,
    width: header.length,
    namedWidth: header.findLastIndex((heading) => heading.trim() !== '') + 1,
  };
}
