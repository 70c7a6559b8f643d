import { Refusal } from '../runtime/Refusal.js';

/** The dong with this code. A retired one serves for all but a new verification. */
export function requireDong(atlas, code, { allowRetired = true } = {}) {
  const dong = atlas.dongByCode(code);
  if (dong && (allowRetired || !dong.retired)) return dong;
  throw new Refusal(404, 'dong_not_found', 'There is no dong with this code.');
}
