import { isUtf8 } from 'node:buffer';

/**
 * Korean open data comes as UTF-8 or CP949, and a spreadsheet's "Unicode text" is UTF-16.
 * `bytes` may be only the start of a file, so its last character may be cut.
 */
export function encodingOf(bytes) {
  if (['fffe', 'feff'].includes(bytes.toString('hex', 0, 2))) return 'utf-16';
  const wholeCharacters = bytes.subarray(0, bytes.findLastIndex((byte) => byte < 0x80) + 1);
  return isUtf8(wholeCharacters) ? 'utf-8' : 'cp949';
}

const SIGNATURES = {
  '504b0304': 'a zip archive or an Excel workbook',
  d0cf11e0: 'an Excel workbook',
  '1f8b08': 'a gzip archive',
  '0000270a': 'a shapefile',
};

/** What a file that is not text is, if it is one that people mistake for the right one. */
export const binaryKindOf = (bytes) =>
  Object.entries(SIGNATURES).find(([start]) => bytes.toString('hex', 0, 4).startsWith(start))?.[1];
