const USUAL_PIXELS = 1600 * 1200;
// A long screenshot or a panorama gets more pixels, so that its text can still be read.
const READABLE_SIDE_PX = 720;
const MAX_PIXELS = 6_000_000;
/** The longest side that the server decodes, and that every browser's canvas holds. */
export const MAX_SIDE_PX = 16_384;
/** The most that a stored photo takes. */
export const MAX_PHOTO_BYTES = 600_000;

/** The size at which a chat photo is sent and kept. A picture of that size is left as it is. */
export function fitPhoto({ width, height }) {
  const scaleTo = (pixels) => Math.sqrt(pixels / (width * height));
  const scale = Math.min(
    1,
    Math.max(scaleTo(USUAL_PIXELS), READABLE_SIDE_PX / Math.min(width, height)),
    scaleTo(MAX_PIXELS),
    MAX_SIDE_PX / Math.max(width, height)
  );
  // Rounding down keeps the area within its limit. The small part makes up for inexact division.
  const scaled = (side) => Math.max(1, Math.floor(side * scale + 1e-6));
  return { width: scaled(width), height: scaled(height) };
}
