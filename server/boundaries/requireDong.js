import { Refusal } from '../runtime/Refusal.js';

/** The dong with this code. A retired one serves for all but a new verification. */
export function requireDong(boundaryIndex, code, { allowRetired = true } = {}) {
  const dong = boundaryIndex.dongByCode(code);
  if (dong && (allowRetired || !dong.retired)) return dong;
  throw new Refusal(404, 'dong_not_found', 'There is no dong with this code.');
}

export function requirePart(boundaryIndex, code, partId) {
  const part = boundaryIndex.partsOf(code).find(({ id }) => id === partId);
  if (part) return part;
  throw new Refusal(404, 'dong_not_found', 'This dong has no such part in the current edition.');
}
