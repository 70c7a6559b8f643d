import { constants, gzipSync } from 'node:zlib';
import { sortsAfter } from '../../rules/listDigest.js';
import { toCursor } from '../http/paging.js';
import { jsonWithList } from '../http/jsonWithList.js';
import { meetsCriteria } from './nearbyQuery.js';

/** One page of a nearby list, ready to send. */
export class NearbyPage {
  #plain;
  #gzipped;
  #goodUntil;

  constructor(criteria, entries, next) {
    this.criteria = criteria;
    this.entries = entries;
    this.next = next;
    this.reachJson = JSON.stringify(criteria.box);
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

  /** When the first of its meetups starts or ends, or its day does. */
  get goodUntil() {
    return (this.#goodUntil ??= Math.min(
      this.criteria.dayEndsAt ?? Infinity,
      ...this.entries.map(({ goodUntil }) => goodUntil)
    ));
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
    this.entries.pop();
    this.next = toCursor(...this.entries.at(-1).position);
  }

  /** Takes in a changed meetup. False when it leaves or moves: then the page must be read again. */
  absorb(item, entry, now) {
    const index = this.entries.findIndex(({ id }) => id === item.id);
    const belongs = this.#spans(entry.position) && meetsCriteria(item, this.criteria, now);
    if (index === -1) {
      if (!belongs) return true;
      this.#insert(entry);
    } else {
      const held = this.entries[index];
      if (held.version >= entry.version) return true;
      if (!belongs || held.position[0] !== entry.position[0]) return false;
      this.entries[index] = entry;
    }
    this.#plain = this.#gzipped = this.#goodUntil = undefined;
    return true;
  }
}
