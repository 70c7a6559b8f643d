import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoundariesAround } from '../../stores/nearby/boundaries';
import { colors } from '../../theme';
import MapSurface from './common/MapSurface';
import { useMarkers } from './common/useMarkers';

const NONE = [];
const PANNING_RADIUS_KM = 4;
const MAX_RADIUS_KM = 7;

/**
 * The app's one map. It loads and draws boundaries and landmarks by itself. A point is `{ lat, lng }`.
 *
 * center          The point to show; the map moves when it changes. Never pass the GPS fix: it
 *                 decides which tiles are fetched, and the map provider sees the viewport.
 * spanKm          How much the shorter side covers.
 * around          Points whose surroundings get boundaries; `center` by default.
 * highlightCodes  Dongs to fill.
 * areaCodes       Dongs whose landmarks are named where no provider draws; those filled by default.
 * circles         `{ lat, lng, radiusKm }` each.
 * pins            `{ id, lat, lng, category?, label? }` each. Close pins gather into a count.
 * userDot         `{ lat, lng, accuracyM? }`, drawn on this phone only.
 * interactive     Whether it pans and zooms.
 * label           What a screen reader calls it.
 * onPinPress      Gets the ids of the pin, or of all the pins in a count.
 * onPress         Gets the point that was tapped.
 * style           Must give it a size.
 */
export default function AreaMap({
  center,
  spanKm = 2,
  around,
  highlightCodes = NONE,
  areaCodes = highlightCodes,
  circles = NONE,
  pins = NONE,
  interactive = false,
  label,
  style,
  ...surface
}) {
  const [size, setSize] = useState(null);
  const [zoom, setZoom] = useState(null);
  const { markers, dotPoint } = useMarkers(pins, zoom, surface.userDot);

  // Panning must fetch nothing.
  const boundaries = useBoundariesAround(
    around ?? [center],
    Math.min(MAX_RADIUS_KM, interactive ? Math.max(PANNING_RADIUS_KM, spanKm * 0.75) : spanKm)
  );
  const codes = highlightCodes.join();
  const highlighted = useMemo(
    () => boundaries.filter(({ properties }) => codes.includes(properties.code)),
    [boundaries, codes]
  );

  // A covered screen measures zero in a browser; the map keeps its last size and its place.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

  return (
    <View
      testID="map"
      role="group"
      aria-label={label}
      onLayout={measure}
      style={[styles.map, style]}>
      {size && (
        <MapSurface
          {...{ center, spanKm, size, boundaries, highlighted, circles, markers, interactive }}
          dotPoint={dotPoint}
          areaCodes={areaCodes}
          onZoomChange={setZoom}
          {...surface}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden', backgroundColor: colors.card } });
