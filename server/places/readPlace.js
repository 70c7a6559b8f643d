import { TEXT_LENGTH } from '../../rules/limits.js';
import { cleanText, textFault } from '../../rules/text.js';
import { coordinateFault } from '../importing/coordinates.js';

// What R, pandas, databases and spreadsheets write in an empty cell.
const EMPTY = /^(NA|N\/A|#N\/A|NaN|nan|NULL|null|None|\\N|-)$/;
const NUMBER = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;
// Checked before cleaning, whose time grows with the square of a run of combining marks.
const MAX_CELL_LENGTH = 1000;

function cleanCell(cell = '') {
  const text = cleanText(cell.replace(/\u200b/g, '').replace(/[\s\p{Cc}]+/gu, ' '));
  return EMPTY.test(text) ? '' : text;
}

// No coordinate in Korea reaches 1,000, so a comma can only be a decimal one.
const readDegrees = (text) => (NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN);

function readPoint(field) {
  const [latText, lngText] = ['lat', 'lng'].map((name) => field(name).normalize('NFKC'));
  if (!latText || !lngText) return { fault: 'no coordinates' };
  const point = { lat: readDegrees(latText), lng: readDegrees(lngText) };
  const fault = Number.isNaN(point.lat + point.lng)
    ? 'coordinates that are not decimal numbers'
    : coordinateFault(point);
  return fault ? { fault, found: `${latText}, ${lngText}` } : { point };
}

function nameFault(name) {
  if (name.includes('\ufffd')) return 'a name with damaged characters';
  if (!textFault(name, TEXT_LENGTH.placeName)) return null;
  return `a name of over ${TEXT_LENGTH.placeName.max} characters`;
}

/** One row as `{ place }`, as `{ fault, found? }`, or as `{}` when people do not meet there. */
export function readPlace(cells, { columns, describe, width, namedWidth }) {
  // A stray or lost separator shifts every later cell into the wrong column.
  if (cells.length < namedWidth || cells.slice(width).some((cell) => cell.trim() !== '')) {
    return { fault: `${cells.length} columns where the header has ${width}` };
  }
  if (Object.values(columns).some((index) => cells[index]?.length > MAX_CELL_LENGTH)) {
    return { fault: `a cell of over ${MAX_CELL_LENGTH} characters` };
  }
  const field = (name) => cleanCell(cells[columns[name]]);
  const listedName = field('name');
  if (!listedName) return { fault: 'no name' };
  const { name, kind } = describe(listedName, field);
  if (!kind) return {};
  const { point, fault = nameFault(name), found } = readPoint(field);
  if (fault) return { fault, found };
  const address = field('roadAddress') || field('lotAddress');
  const usableAddress = textFault(address, TEXT_LENGTH.placeAddress) ? '' : address;
  return { place: { name, kind, address: usableAddress, ...point } };
}
