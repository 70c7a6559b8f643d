import { parseDongs } from '../boundaries/parseDongs.js';
import { sampleFiles } from '../boundaries/sampleMap.js';

/** The sample map's dongs by name, each `{ code, name, centerLat, centerLng }`. */
export const sampleDongs = () =>
  Object.fromEntries(
    parseDongs(sampleFiles).map(({ code, name, centerLat, centerLng }) => [
      name,
      { code, name, centerLat, centerLng },
    ])
  );
