import * as z from 'zod';
import { venueOf } from '../../rules/distance.js';
import { dongCode } from '../../rules/schemas/fields.js';
import { userRoom } from '../realtime/realtime.js';
import { watchOnly } from '../realtime/watchOnly.js';
import { throttledBatch } from '../runtime/throttledBatch.js';

// The current dong, two verified ones, and one to spare while switching.
export const MAX_WATCHED_AREAS = 4;

const areaRoom = (code) => `area:${code}`;

// A suspended host's meetup leaves the lists as a hidden one does.
const eventOf = (item) =>
  item.status === 'hidden' || item.requestsPaused
    ? { id: item.id, version: item.version, status: 'hidden' }
    : item;

function emitToWatchers({ io }, { item, areas, blockedEitherWayIds }) {
  io.local
    .to([...areas].map(areaRoom))
    .except(blockedEitherWayIds.map(userRoom))
    .emit('meetup:changed', eventOf(item));
}

function emitToOne({ io }, { item, areas, viewerId }) {
  const { adapter, sockets } = io.sockets;
  for (const socketId of adapter.rooms.get(userRoom(viewerId)) ?? []) {
    const socket = sockets.get(socketId);
    if ([...areas].some((code) => socket.rooms.has(areaRoom(code)))) {
      socket.emit('meetup:changed', eventOf(item));
    }
  }
}

/** Brings each change of a meetup to the phones on this node that watch its area. */
export function keepListsLive({ boundaryIndex, bus, realtime, log }) {
  const areasListing = (...venues) =>
    new Set(venues.flatMap((venue) => boundaryIndex.dongsListing(venue)).map(({ code }) => code));

  // Most of the cost is one write to each socket, in the next tick. A batch's changes share it.
  const emitInBatch = throttledBatch(async (changes) => {
    for (const change of changes) (change.viewerId ? emitToOne : emitToWatchers)(realtime, change);
    await new Promise(process.nextTick);
  });

  function announce(change) {
    // Socket.IO reads an empty list of rooms as "everyone".
    if (change.areas.size === 0) return;
    emitInBatch(change).catch((err) => log.error({ err }, 'could not announce a change'));
  }

  realtime.on(
    'watch_areas',
    { schema: z.object({ areas: z.array(dongCode).max(MAX_WATCHED_AREAS) }) },
    ({ areas }, { socket }) => watchOnly(socket, areaRoom, areas)
  );

  bus.subscribe('meetup', ({ item, formerVenue, blockedEitherWayIds }) => {
    const areas = areasListing(venueOf(item), ...(formerVenue ? [formerVenue] : []));
    announce({ item, areas, blockedEitherWayIds });
  });

  bus.subscribe('meetup for one', ({ item, viewerId }) =>
    announce({ item, areas: areasListing(venueOf(item)), viewerId })
  );
}
