const COMMA = Buffer.from(',');
const CLOSING = Buffer.from(']}');

/** The bytes of the JSON object `text` with one more field, a list of `items` that are JSON already. */
export function jsonWithList(text, field, items) {
  const parts = [Buffer.from(`${text.slice(0, -1)},"${field}":[`)];
  for (const item of items) parts.push(item, COMMA);
  if (items.length > 0) parts.pop();
  return Buffer.concat([...parts, CLOSING]);
}
