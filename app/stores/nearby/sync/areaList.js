import { toMs } from '../../../../rules/time.js';

/**
 * One dong's meetups, unfiltered. `items` maps an id to its newest known version; a cancelled or
 * hidden one stays until the next load, so that an older page cannot bring it back. Every meetup
 * that starts before `knownUntil` is in it. `next` is the cursor at which a load stopped early.
 */
export const emptyList = { items: {}, knownUntil: -Infinity, next: null, loadedAt: null };

export function withItems(list, arrivals) {
  const items = { ...list.items };
  for (const item of arrivals) {
    if (!(items[item.id]?.version >= item.version)) items[item.id] = item;
  }
  return { ...list, items };
}

/** A page can end inside a tie, so its last start time is itself not yet known in full. */
function reachOfPage({ items, next }) {
  if (next === null) return Infinity;
  return items.length > 0 ? toMs(items.at(-1).startAt) : -Infinity;
}

export const withPage = (list, page) => ({
  ...withItems(list, page.items),
  knownUntil: Math.max(list.knownUntil, reachOfPage(page)),
  next: page.next,
});

/** What to show while `fresh` loads: it as far as it has come, and the `old` list beyond that. */
export function overlay(old, fresh) {
  const beyond = Object.values(old.items).filter((item) => toMs(item.startAt) >= fresh.knownUntil);
  return {
    ...old,
    items: withItems(fresh, beyond).items,
    knownUntil: Math.max(old.knownUntil, fresh.knownUntil),
  };
}

export const toStored = (list) => ({ ...list, items: Object.values(list.items) });

// JSON writes Infinity as null.
export const fromStored = ({ items, knownUntil, ...rest }) =>
  withItems({ ...emptyList, ...rest, knownUntil: knownUntil ?? Infinity }, items);
