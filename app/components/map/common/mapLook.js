import { colors } from '../../../theme';

/** How each shape is drawn, by every kind of map. */
export const mapLook = {
  boundary: { stroke: colors.mapBorder, strokeWidth: 1, fill: colors.transparent },
  highlight: { stroke: colors.primary, strokeWidth: 2, fill: colors.mapHighlight },
  circle: { stroke: colors.primary, strokeWidth: 1, fill: colors.mapCircle },
  accuracy: { stroke: colors.transparent, strokeWidth: 0, fill: colors.mapHighlight },
};

/** The given circles and the one that shows how accurate the user's dot is, each with its look. */
export function circlesToDraw(circles, userDot) {
  const drawn = circles.map((circle) => ({ ...circle, look: mapLook.circle }));
  if (!Number.isFinite(userDot?.accuracyM)) return drawn;
  return [...drawn, { ...userDot, radiusKm: userDot.accuracyM / 1000, look: mapLook.accuracy }];
}
