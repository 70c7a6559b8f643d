import { Fragment, memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polygon } from 'react-native-maps';
import { latDegrees, lngDegrees } from '../../../../rules/distance.js';
import { useIsInView } from '../../../stores/inView';
import { outlinesOf, zoomOf } from '../../../stores/nearby/mapView';
import MapControls from './MapControls';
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

const IS_ANDROID = Platform.OS === 'android';

// Android draws no marker made of views, and iOS loads no `image` (react-native-maps #5877, #5912).
function PictureMarker({ picture, point, ...marker }) {
  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={false}
      image={IS_ANDROID ? picture : undefined}
      {...marker}>
      {IS_ANDROID ? null : <Image source={picture} />}
    </Marker>
  );
}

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

function Shapes({ highlighted, circles, userDot, dotPoint, markers, onPinPress }) {
  const { t } = useTranslation();
  const rings = circlesToDraw(circles, userDot);
  // Android's map loses track of its shapes when one is put between others, so a new set of
  // shapes replaces the old one whole.
  const lineUp = JSON.stringify([
    highlighted.map(({ properties }) => properties.code),
    rings.length,
    Boolean(userDot),
    markers.map(({ key, category }) => [key, category]),
  ]);

  return (
    <Fragment key={IS_ANDROID ? lineUp : null}>
      {highlighted.map((feature) => (
        <Outline key={feature.properties.code} feature={feature} />
      ))}
      {rings.map(({ look, ...circle }, index) => (
        <Circle
          key={index}
          center={toCoordinate(circle)}
          radius={circle.radiusKm * 1000}
          {...paint(look)}
        />
      ))}
      {userDot && (
        <PictureMarker
          point={dotPoint}
          picture={userDotImage}
          accessibilityLabel={t('nearby.map.you')}
        />
      )}
      {markers.map((marker) => (
        <PictureMarker
          key={marker.key}
          zIndex={1}
          stopPropagation
          point={marker}
          picture={markerImageOf(marker)}
          accessibilityLabel={marker.label}
          onPress={() => onPinPress?.(marker.ids)}
        />
      ))}
    </Fragment>
  );
}

/** Apple's or Google's map. It has its own street and dong names, so only highlights are drawn. */
export default function ProviderMap(props) {
  const { center, spanKm, size, interactive, onZoomChange } = props;
  const map = useRef(null);
  const inView = useIsInView();
  const [region, setRegion] = useState(() => regionOf(center, spanKm));
  function recenter() {
    setRegion(regionOf(center, spanKm));
    map.current?.animateToRegion(regionOf(center, spanKm));
  }
  useRecenter(center, spanKm, recenter);

  const firstZoom = zoomOf(lngDegrees(spanKm, center.lat), Math.min(size.width, size.height));
  useEffect(() => onZoomChange((zoom) => zoom ?? firstZoom), [firstZoom, onZoomChange]);

  function settle(shown) {
    if (IS_ANDROID) setRegion(shown);
    onZoomChange(zoomOf(shown.longitudeDelta, size.width));
  }
  const press = ({ nativeEvent }) => props.onPress?.(toPoint(nativeEvent.coordinate));

  // Android's map mixes up shapes that change out of view, so it opens anew where it was left.
  if (IS_ANDROID && !inView) return null;
  return (
    <>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        pointerEvents={interactive || props.onPress ? 'auto' : 'none'}
        initialRegion={region}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsUserLocation={false}
        userInterfaceStyle="light"
        onRegionChangeComplete={settle}
        onPress={press}
        // Google reports a tap on a shop's label, the likeliest place for a pin, only here.
        onPoiClick={press}>
        <Shapes {...props} />
      </MapView>
      {interactive && <MapControls onRecenter={recenter} />}
    </>
  );
}
