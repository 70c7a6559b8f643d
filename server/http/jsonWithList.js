const COMMA = Buffer.from(',');
const CLOSING = Buffer.from(']}');

const encoder = new TextEncoder();

/** JSON bytes to keep. A small Buffer would keep the 8 KB pool that it was cut from too. */
export const toJsonBytes = (value) => encoder.encode(JSON.stringify(value));

/** The bytes of the JSON object `text` with one more field, a list of `items` that are JSON already. */
export function jsonWithList(text, field, items) {
  const parts = [Buffer.from(`${text.slice(0, -1)},"${field}":[`)];
  for (const item of items) parts.push(item, COMMA);
  if (items.length > 0) parts.pop();
  return Buffer.concat([...parts, CLOSING]);
}
