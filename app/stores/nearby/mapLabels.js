// Which names a map without a provider has room for.

export const LABEL_WIDTH_PX = 96;
const LETTER_PX = 11;
const ROW_PX = 32;
const MARKER_PX = 34;
const MAX_LABELS = 40;
const EVERY_PARK_FROM_PX_PER_KM = 110;
const POCKET_PARK = /어린이|소공원|놀이터|쉼터|마을마당/;

export const OTHER_PLACES_FROM_PX_PER_KM = 300;

/** What to name at this scale, the most useful first. */
export function labelsAt(pxPerKm, { dongs, landmarks, otherPlaces }) {
  const isShownPark = ({ kind, name }) =>
    kind === 'park' && (pxPerKm >= EVERY_PARK_FROM_PX_PER_KM || !POCKET_PARK.test(name));
  return [
    ...landmarks.filter(({ kind }) => kind === 'station'),
    ...dongs,
    ...landmarks.filter(isShownPark),
    ...(pxPerKm >= OTHER_PLACES_FROM_PX_PER_KM ? otherPlaces : []),
  ];
}

const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + 6 && Math.abs(a.y - b.y) < ROW_PX;

/** Keeps each label that is in view and clear of those before it. A place also avoids `markers`. */
export function labelsThatFit(labels, { toPixel, size, markers }) {
  const covered = markers.map((marker) => ({ ...toPixel(marker), width: MARKER_PX }));
  const kept = [];
  for (const label of labels) {
    const box = {
      ...toPixel(label),
      width: Math.min(LABEL_WIDTH_PX, label.name.length * LETTER_PX),
    };
    const isInView =
      Math.abs(box.x - size.width / 2) < (size.width - box.width) / 2 &&
      Math.abs(box.y - size.height / 2) < (size.height - ROW_PX) / 2;
    const isClearOf = (boxes) => !boxes.some((other) => overlap(box, other));
    if (isInView && isClearOf(kept) && (label.kind === 'dong' || isClearOf(covered))) {
      kept.push({ ...label, ...box, key: `${label.name} ${label.lat} ${label.lng}` });
    }
    if (kept.length === MAX_LABELS) break;
  }
  return kept;
}
