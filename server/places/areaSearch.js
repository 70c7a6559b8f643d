import { centerOf, distanceKm } from '../../rules/distance.js';
import { kindAskedFor } from './kinds.js';
import { addressesHolding, MATCHES, matchingNearby } from './matching.js';
import { areaReadingsOf } from './queryParts.js';
import { withoutRepeats } from './repeats.js';
import { searchTerm } from './spelling.js';
import { nearestFirst } from './spot.js';
import { isNamedInFull, stationsNamed } from './stations.js';

// An area is the `centers` to search from, and whether it `holds` a place.

const WALK_KM = 1;

const around = (point) =>
  point && { centers: [point], holds: (place) => distanceKm(point, place) < WALK_KM };

/** People say 망원동 for 망원1동 and 망원2동 together, and 성수동 for 성수1가2동. */
const commonName = (name) => name.replace(/제?\d.*동$/, '동');

function dongsNamed(boundaryIndex, word, origin) {
  const named = boundaryIndex
    .currentDongs()
    .filter(({ name }) => name === word || commonName(name) === word)
    .map((dong) => ({ ...dong, ...centerOf(dong) }));
  // Of namesakes in several districts, the nearest is meant.
  const centers = nearestFirst(named, origin).filter((dong) => dong.district === named[0].district);
  const codes = centers.map(({ code }) => code);
  const holds = (place) => codes.includes(boundaryIndex.dongAt(place)?.code);
  return centers.length > 0 ? { centers, holds } : undefined;
}

async function areaNamed({ db, boundaryIndex }, word, origin) {
  const term = searchTerm(word);
  if (!term) return undefined;
  const isDong = /.[동읍면리]$/.test(word);
  return (
    (isDong && dongsNamed(boundaryIndex, word, origin)) ||
    around((await stationsNamed(db, term, origin)).find((one) => isNamedInFull(one, term))) ||
    // A legal dong, such as 동교동, has no outline of its own, but addresses name it.
    (isDong && around(nearestFirst(await addressesHolding(db, [word], origin), origin)[0]))
  );
}

/** For "합정역 스타벅스" or "망원동 카페": such places near that station, or in that dong. */
export async function searchInNamedArea(services, text, origin) {
  for (const { where, what } of areaReadingsOf(text)) {
    const terms = what.map(searchTerm).filter(Boolean);
    const area = terms.length > 0 && (await areaNamed(services, where, origin));
    if (!area) continue;
    const kind = kindAskedFor(what.join(''));
    const found = await Promise.all(
      area.centers.map((center) => matchingNearby(services.db, terms, kind, center))
    );
    return nearestFirst(withoutRepeats(found.flat()), area.centers[0])
      .filter(area.holds)
      .slice(0, MATCHES);
  }
  return [];
}
