// Replies are joined from the bytes of items that are JSON already.

const COMMA = Buffer.from(',');

export const JSON_TYPE = 'application/json; charset=utf-8';
export const LIST_CLOSING = ']}';

/** The JSON object `text`, left open at the start of one more field, which is a list. */
export const listOpening = (text, field) => `${text.slice(0, -1)},"${field}":[`;

/** Items that are undefined are left out. */
export function joinWithCommas(items) {
  const parts = [];
  for (const item of items) if (item) parts.push(COMMA, item);
  return Buffer.concat(parts.slice(1));
}

export const jsonWithList = (text, field, items) =>
  Buffer.concat([
    Buffer.from(listOpening(text, field)),
    joinWithCommas(items),
    Buffer.from(LIST_CLOSING),
  ]);

export const acceptsGzip = (headers) =>
  /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(headers['accept-encoding']);
