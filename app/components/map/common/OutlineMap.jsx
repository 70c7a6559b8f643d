import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { lngDegrees } from '../../../../rules/distance.js';
import { flatProjection, outlinesOf, zoomOf } from '../../../stores/nearby/mapView';
import { sizes } from '../../../theme';
import Tappable from '../../common/Tappable';
import MapControls from './MapControls';
import MapLabel from './MapLabel';
import { circlesToDraw, mapLook } from './mapLook';
import { MapMarker, UserDot } from './MapMarker';
import { useMapLabels } from './useMapLabels';
import { useRecenter } from './useRecenter';

const SPAN_KM = { min: 0.3, max: 30 };

const pathOf = (features, toPixel) =>
  features
    .flatMap((feature) => outlinesOf(feature).flat())
    .map((ring) => ring.map(toPixel).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`))
    .map((corners) => `M${corners.join('L')}Z`)
    .join('');

/** The map as a drawing, where no other can run. It cannot pan, so it zooms on the last tap. */
export default function OutlineMap(props) {
  const { center, spanKm, size, boundaries, userDot, onZoomChange } = props;
  const { t } = useTranslation();
  const [view, setView] = useState({ center, spanKm });
  const recenter = () => setView({ center, spanKm });
  useRecenter(center, spanKm, recenter);
  const { pxPerKm, toPixel, toPoint } = flatProjection(view.center, view.spanKm, size);
  const labels = useMapLabels(props, { pxPerKm, toPixel });

  const zoom = zoomOf(lngDegrees(1, center.lat), pxPerKm);
  useEffect(() => onZoomChange(zoom), [zoom, onZoomChange]);

  function press({ nativeEvent: { locationX, locationY, offsetX, offsetY } }) {
    const tapped = toPoint({ x: locationX ?? offsetX, y: locationY ?? offsetY });
    setView({ ...view, tapped });
    props.onPress(tapped);
  }
  const zoomBy = (step) =>
    setView({
      center: view.tapped ?? view.center,
      spanKm: Math.min(SPAN_KM.max, Math.max(SPAN_KM.min, view.spanKm / 2 ** step)),
    });

  function placed(point) {
    const { x, y } = toPixel(point);
    return [styles.marker, { left: x - sizes.touch / 2, top: y - sizes.touch / 2 }];
  }

  return (
    <>
      <Svg width={size.width} height={size.height}>
        <Path d={pathOf(boundaries, toPixel)} {...mapLook.boundary} />
        <Path d={pathOf(props.highlighted, toPixel)} fillRule="evenodd" {...mapLook.highlight} />
        {circlesToDraw(props.circles, userDot).map(({ look, ...circle }, index) => {
          const { x, y } = toPixel(circle);
          return <Circle key={index} cx={x} cy={y} r={circle.radiusKm * pxPerKm} {...look} />;
        })}
      </Svg>
      {labels.map((label) => (
        <View key={label.key} style={placed(label)}>
          <MapLabel label={label} />
        </View>
      ))}
      {props.onPress && (
        <Tappable
          repeats
          aria-label={t('nearby.map.choose')}
          onPress={press}
          style={StyleSheet.absoluteFill}
        />
      )}
      {props.markers.map((marker) => (
        <View key={marker.key} style={placed(marker)}>
          <MapMarker marker={marker} onPress={props.onPinPress} />
        </View>
      ))}
      {userDot && (
        <View style={placed(props.dotPoint)}>
          <UserDot label={t('nearby.map.you')} />
        </View>
      )}
      {props.interactive && <MapControls onRecenter={recenter} onZoom={zoomBy} />}
    </>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', pointerEvents: 'box-none' } });
