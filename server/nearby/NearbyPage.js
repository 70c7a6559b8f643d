import { constants, gzipSync } from 'node:zlib';
import { sortsAfter } from '../../rules/listDigest.js';
import { toCursor } from '../http/paging.js';
import { jsonWithList } from '../http/jsonWithList.js';
import { meetsCriteria } from './nearbyQuery.js';

/** One page of a nearby list, ready to send. */
export class NearbyPage {
  #plain;
  #gzipped;
  #entryById;

  constructor(criteria, entries, next) {
    this.criteria = criteria;
    this.entries = entries;
    this.next = next;
    this.reachJson = JSON.stringify(criteria.box);
    // No later than when the first of its meetups starts or ends, or its day does.
    this.goodUntil = Math.min(
      criteria.dayEndsAt ?? Infinity,
      ...entries.map((one) => one.goodUntil)
    );
    this.#entryById = new Map(entries.map((entry) => [entry.id, entry]));
  }

  get plain() {
    return (this.#plain ??= jsonWithList(
      JSON.stringify({ next: this.next }),
      'items',
      this.entries.map(({ json }) => json)
    ));
  }

  get gzipped() {
    return (this.#gzipped ??= gzipSync(this.plain, { level: constants.Z_BEST_SPEED }));
  }

  showsAnyOf(hostIds) {
    return hostIds.length > 0 && this.entries.some(({ hostId }) => hostIds.includes(hostId));
  }

  #spans(position) {
    const { cursor } = this.criteria;
    if (cursor && !sortsAfter(position, cursor)) return false;
    return this.next === null || !sortsAfter(position, this.entries.at(-1).position);
  }

  #insert(entry) {
    const successor = this.entries.findIndex(({ position }) =>
      sortsAfter(position, entry.position)
    );
    this.entries.splice(successor === -1 ? this.entries.length : successor, 0, entry);
    if (this.entries.length <= this.criteria.limit) return;
    this.#entryById.delete(this.entries.pop().id);
    this.next = toCursor(...this.entries.at(-1).position);
  }

  /** Takes in a changed meetup. False when it leaves or moves: then the page must be read again. */
  absorb(item, entry, now) {
    const held = this.#entryById.get(item.id);
    const belongs = this.#spans(entry.position) && meetsCriteria(item, this.criteria, now);
    if (held ? held.version >= entry.version : !belongs) return true;
    if (held && (!belongs || held.position[0] !== entry.position[0])) return false;
    this.#entryById.set(entry.id, entry);
    if (held) this.entries[this.entries.indexOf(held)] = entry;
    else this.#insert(entry);
    this.goodUntil = Math.min(this.goodUntil, entry.goodUntil);
    this.#plain = this.#gzipped = undefined;
    return true;
  }
}
