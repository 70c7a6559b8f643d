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

/**
 * Keeps each label that is in view and clear of those before it. A place gives way to `markers`,
 * except a station: its name alone is drawn `dropPx` lower, under the marker.
 */
export function labelsThatFit(labels, { toPixel, size, markers }) {
  const covered = markers.map((marker) => ({ ...toPixel(marker), width: MARKER_PX }));
  const kept = [];
  for (const label of labels) {
    const width = Math.min(LABEL_WIDTH_PX, label.name.length * LETTER_PX);
    const { x, y } = toPixel(label);
    const isInView =
      Math.abs(x - size.width / 2) < (size.width - width) / 2 &&
      Math.abs(y - size.height / 2) < (size.height - ROW_PX) / 2;
    if (!isInView) continue;
    const marker = label.kind !== 'dong' && covered.find((one) => overlap({ x, y, width }, one));
    if (marker && label.kind !== 'station') continue;
    const dropPx = marker ? Math.max(0, marker.y + MARKER_PX / 2 - y) : 0;
    const box = { x, y: y + dropPx, width };
    if (kept.some((other) => overlap(box, other))) continue;
    kept.push({ ...label, ...box, dropPx, key: `${label.name} ${label.lat} ${label.lng}` });
    if (kept.length === MAX_LABELS) break;
  }
  return kept;
}
