import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { centerOf } from '../../../../rules/distance.js';
import { colors, sizes, typography } from '../../../theme';
import {
  flatProjection,
  lngDegrees,
  namesThatFit,
  outlinesOf,
  zoomOf,
} from '../../../stores/nearby/mapView';
import { circlesToDraw, mapLook } from './mapLook';
import { MapMarker, UserDot } from './MapMarker';

const pathOf = (features, toPixel) =>
  features
    .flatMap((feature) => outlinesOf(feature).flat())
    .map((ring) => ring.map(toPixel).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`))
    .map((corners) => `M${corners.join('L')}Z`)
    .join('');

/** The boundaries as a drawing, where no map can run. It cannot pan, so a tap moves its centre. */
export default function OutlineMap(props) {
  const { center, spanKm, size, boundaries, userDot, onZoomChange, onCenterChange } = props;
  const { t } = useTranslation();
  const [moved, setMoved] = useState(null);
  const stillMoved = moved?.from.lat === center.lat && moved.from.lng === center.lng;
  const { pxPerKm, toPixel, toPoint } = flatProjection(
    stillMoved ? moved.to : center,
    spanKm,
    size
  );

  const zoom = zoomOf(lngDegrees(1, center.lat), pxPerKm);
  useEffect(() => onZoomChange(zoom), [zoom, onZoomChange]);

  function press({ nativeEvent: { locationX, locationY, offsetX, offsetY } }) {
    const point = toPoint({ x: locationX ?? offsetX, y: locationY ?? offsetY });
    props.onPress?.(point);
    if (!onCenterChange) return;
    setMoved({ from: center, to: point });
    onCenterChange(point);
  }

  function placed(point) {
    const { x, y } = toPixel(point);
    return [styles.marker, { left: x - sizes.touch / 2, top: y - sizes.touch / 2 }];
  }

  const names = boundaries.map(({ properties }) => ({
    ...properties,
    ...toPixel(centerOf(properties)),
  }));

  return (
    <>
      <Svg width={size.width} height={size.height}>
        <Path d={pathOf(boundaries, toPixel)} {...mapLook.boundary} />
        <Path d={pathOf(props.highlighted, toPixel)} fillRule="evenodd" {...mapLook.highlight} />
        {circlesToDraw(props.circles, userDot).map(({ look, ...circle }, index) => {
          const { x, y } = toPixel(circle);
          return <Circle key={index} cx={x} cy={y} r={circle.radiusKm * pxPerKm} {...look} />;
        })}
        {namesThatFit(names, size).map(({ code, name, x, y }) => (
          <Text key={code} x={x} y={y} fill={colors.muted} textAnchor="middle" {...typography.tiny}>
            {name}
          </Text>
        ))}
      </Svg>
      {(props.onPress || onCenterChange) && (
        <Pressable
          aria-label={t('nearby.map.choose')}
          onPress={press}
          style={StyleSheet.absoluteFill}
        />
      )}
      {userDot && (
        <View style={placed(userDot)}>
          <UserDot label={t('nearby.map.you')} />
        </View>
      )}
      {props.markers.map((marker) => (
        <View key={marker.key} style={placed(marker)}>
          <MapMarker marker={marker} onPress={props.onPinPress} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', pointerEvents: 'box-none' } });
