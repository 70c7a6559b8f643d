import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lngDegrees } from '../../../../rules/distance.js';
import { useServerConfig } from '../../../stores/serverConfig';
import { colors, spacing } from '../../../theme';
import { zoomOf } from '../../../stores/nearby/mapView';
import Text from '../../common/Text';
import { Circles, Labels, Outlines, Placed, StreetTiles } from './LeafletLayers';
import MapControls from './MapControls';
import { circlesToDraw, mapLook } from './mapLook';
import { MapMarker, UserDot } from './MapMarker';
import { useRecenter } from './useRecenter';

const GESTURES = ['dragging', 'touchZoom', 'scrollWheelZoom', 'doubleClickZoom', 'keyboard'];
const CANVAS = { position: 'absolute', inset: 0, zIndex: 0, background: colors.card };

const toPoint = ({ lat, lng }) => ({ lat, lng });

/** The browser's map. It needs no tile server: boundaries and landmarks are its ground. */
export default function LeafletMap(props) {
  const { center, spanKm, size, boundaries, userDot, interactive } = props;
  const { t } = useTranslation();
  const tileUrl = useServerConfig((config) => config.mapTileUrl);
  const attribution = useServerConfig((config) => config.mapAttribution);
  const element = useRef(null);
  const [map, setMap] = useState(null);

  const zoom = zoomOf(lngDegrees(spanKm, center.lat), Math.min(size.width, size.height));
  const recenter = () => map?.setView(center, zoom, { animate: false });
  useRecenter(center, spanKm, recenter);

  const onTap = useEffectEvent(({ latlng }) => props.onPress?.(toPoint(latlng)));
  const onMoved = useEffectEvent(({ target }) => props.onZoomChange(target.getZoom()));
  const open = useEffectEvent(() => {
    props.onZoomChange(zoom);
    return L.map(element.current, {
      ...Object.fromEntries(GESTURES.map((gesture) => [gesture, interactive])),
      center,
      zoom,
      maxZoom: 18,
      minZoom: 5,
      zoomSnap: 0,
      boxZoom: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      // Leaflet throws if the map is removed while a zoom is animating.
      zoomAnimation: false,
    });
  });

  useEffect(() => {
    const opened = open();
    opened.on('click', (event) => onTap(event)).on('moveend', (event) => onMoved(event));
    opened.whenReady(() => setMap(opened));
    return () => opened.off('moveend').remove();
  }, []);

  useEffect(() => {
    map?.invalidateSize();
  }, [map, size.width, size.height]);

  return (
    <>
      <div ref={element} style={CANVAS} />
      {map && (
        <>
          {tileUrl ? <StreetTiles map={map} url={tileUrl} /> : <Labels map={map} {...props} />}
          <Outlines map={map} features={boundaries} look={mapLook.boundary} />
          <Outlines map={map} features={props.highlighted} look={mapLook.highlight} />
          <Circles map={map} circles={circlesToDraw(props.circles, userDot)} />
          {userDot && (
            <Placed map={map} point={props.dotPoint} zIndexOffset={1000}>
              <UserDot label={t('nearby.map.you')} />
            </Placed>
          )}
          {props.markers.map((marker) => (
            <Placed
              key={marker.key}
              map={map}
              point={marker}
              interactive={Boolean(props.onPinPress)}>
              <MapMarker marker={marker} onPress={props.onPinPress} />
            </Placed>
          ))}
        </>
      )}
      {tileUrl && attribution ? (
        <Text variant="tiny" style={styles.attribution}>
          {attribution}
        </Text>
      ) : null}
      {interactive && <MapControls onRecenter={recenter} onZoom={(step) => map?.zoomIn(step)} />}
    </>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
  },
});
