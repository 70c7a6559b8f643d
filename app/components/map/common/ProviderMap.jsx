import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polygon } from 'react-native-maps';
import { latDegrees, lngDegrees, outlinesOf, zoomOf } from '../../../utils/mapView';
import { circlesToDraw, mapLook } from './mapLook';
import { markerImageOf, userDotImage } from './markerImages';
import { useRecenter } from './useRecenter';

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const paint = ({ stroke, strokeWidth, fill }) => ({
  strokeColor: stroke,
  strokeWidth,
  fillColor: fill,
});
const regionOf = (center, spanKm) => ({
  ...toCoordinate(center),
  latitudeDelta: latDegrees(spanKm),
  longitudeDelta: lngDegrees(spanKm, center.lat),
});

// Image markers, because those made of views are invisible on Android's new architecture.
const IMAGE_MARKER = { anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false };

const Outline = memo(function Outline({ feature }) {
  return outlinesOf(feature).map(([outer, ...holes], index) => (
    <Polygon
      key={index}
      coordinates={outer.map(toCoordinate)}
      holes={holes.map((ring) => ring.map(toCoordinate))}
      {...paint(mapLook.highlight)}
    />
  ));
});

/** Apple's or Google's map. It has its own street and dong names, so only highlights are drawn. */
export default function ProviderMap(props) {
  const { center, spanKm, size, userDot, interactive, onZoomChange } = props;
  const { t } = useTranslation();
  const map = useRef(null);
  const [initialRegion] = useState(() => regionOf(center, spanKm));
  const noteCenter = useRecenter(center, spanKm, () =>
    map.current.animateToRegion(regionOf(center, spanKm))
  );

  const firstZoom = zoomOf(initialRegion.longitudeDelta, Math.min(size.width, size.height));
  useEffect(() => onZoomChange((zoom) => zoom ?? firstZoom), [firstZoom, onZoomChange]);

  function settle(region) {
    noteCenter(toPoint(region));
    onZoomChange(zoomOf(region.longitudeDelta, size.width));
    props.onCenterChange?.(toPoint(region));
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      pointerEvents={interactive || props.onPress ? 'auto' : 'none'}
      initialRegion={initialRegion}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsUserLocation={false}
      userInterfaceStyle="light"
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent }) => props.onPress?.(toPoint(nativeEvent.coordinate))}>
      {props.highlighted.map((feature) => (
        <Outline key={feature.properties.code} feature={feature} />
      ))}
      {circlesToDraw(props.circles, userDot).map(({ look, ...circle }, index) => (
        <Circle
          key={index}
          center={toCoordinate(circle)}
          radius={circle.radiusKm * 1000}
          {...paint(look)}
        />
      ))}
      {userDot && (
        <Marker
          {...IMAGE_MARKER}
          coordinate={toCoordinate(userDot)}
          image={userDotImage}
          accessibilityLabel={t('nearby.map.you')}
        />
      )}
      {props.markers.map((marker) => (
        <Marker
          key={`${marker.key}:${marker.category}`}
          {...IMAGE_MARKER}
          zIndex={1}
          stopPropagation
          coordinate={toCoordinate(marker)}
          image={markerImageOf(marker)}
          accessibilityLabel={marker.label}
          onPress={() => props.onPinPress?.(marker.ids)}
        />
      ))}
    </MapView>
  );
}
