import * as z from 'zod';
import { venueOf } from '../../rules/distance.js';
import { dongCode } from '../../rules/schemas/fields.js';
import { userRoom } from '../realtime/realtime.js';
import { watchOnly } from '../realtime/watchOnly.js';

// The current dong, two verified ones, and one to spare while switching.
export const MAX_WATCHED_AREAS = 4;

const areaRoom = (code) => `area:${code}`;

const eventOf = (item) =>
  item.status === 'hidden' ? { id: item.id, version: item.version, status: 'hidden' } : item;

/** Brings each change of a meetup to this node's cached pages, then to its watching phones. */
export function keepListsLive({ atlas, bus, realtime }, pages) {
  realtime.on(
    'watch_areas',
    { schema: z.object({ areas: z.array(dongCode).max(MAX_WATCHED_AREAS) }) },
    ({ areas }, { socket }) => watchOnly(socket, areaRoom, areas)
  );

  bus.subscribe('meetup', ({ item, formerVenue, blockedEitherWayIds }) => {
    const venues = formerVenue ? [venueOf(item), formerVenue] : [venueOf(item)];
    const areas = new Set(
      venues.flatMap((venue) => atlas.dongsReaching(venue)).map(({ code }) => code)
    );
    pages.follow(item, areas);
    // Socket.IO reads an empty list of rooms as "everyone".
    if (areas.size === 0) return;
    realtime.io.local
      .to([...areas].map(areaRoom))
      .except(blockedEitherWayIds.map(userRoom))
      .emit('meetup:changed', eventOf(item));
  });

  bus.subscribe('meetup for one', ({ item, viewerId }) => {
    const rooms = atlas.dongsReaching(venueOf(item)).map(({ code }) => areaRoom(code));
    const { adapter, sockets } = realtime.io.sockets;
    for (const socketId of adapter.rooms.get(userRoom(viewerId)) ?? []) {
      const socket = sockets.get(socketId);
      if (rooms.some((room) => socket.rooms.has(room)))
        socket.emit('meetup:changed', eventOf(item));
    }
  });

  bus.subscribe('resync', pages.clear);
}
