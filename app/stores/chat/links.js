import { LinkifyIt } from 'linkify-it';

const finder = new LinkifyIt({ fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

/** Splits text into `{ text, url? }` parts. Only http and https addresses become links. */
export function splitLinks(text) {
  const links = (text.includes('://') && finder.match(text)) || [];
  const parts = [];
  let end = 0;
  for (const { index, lastIndex, raw, url } of links) {
    parts.push({ text: text.slice(end, index) }, { text: raw, url });
    end = lastIndex;
  }
  return [...parts, { text: text.slice(end) }].filter((part) => part.text);
}
