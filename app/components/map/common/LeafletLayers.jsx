import L from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { pxPerKmAt } from '../../../stores/nearby/mapView';
import { sizes } from '../../../theme';
import MapLabel from './MapLabel';
import { useMapLabels } from './useMapLabels';

const paint = ({ stroke, strokeWidth, fill }) => ({
  color: stroke,
  weight: strokeWidth,
  fillColor: fill,
  fillOpacity: 1,
  interactive: false,
});

/** Adds the layer, and returns the function that removes it. */
function show(map, layer) {
  layer.addTo(map);
  return () => layer.remove();
}

export function StreetTiles({ map, url }) {
  // OpenStreetMap refuses a request without a Referer, and the page sends none by itself.
  useEffect(() => show(map, L.tileLayer(url, { referrerPolicy: 'origin' })), [map, url]);
  return null;
}

export function Outlines({ map, features, look }) {
  useEffect(() => show(map, L.geoJSON(features, paint(look))), [map, features, look]);
  return null;
}

function Circle({ map, lat, lng, radiusKm, look }) {
  useEffect(
    () => show(map, L.circle([lat, lng], { radius: radiusKm * 1000, ...paint(look) })),
    [map, lat, lng, radiusKm, look]
  );
  return null;
}

export const Circles = ({ map, circles }) =>
  circles.map((circle, index) => <Circle key={index} map={map} {...circle} />);

/** Draws React children in a 44 px square centred on `point`, so that text stays text. */
export function Placed({
  map,
  point: { lat, lng },
  interactive = false,
  zIndexOffset = 0,
  children,
}) {
  const [html] = useState(() => document.createElement('div'));
  useEffect(() => {
    const icon = L.divIcon({ html, className: '', iconSize: [sizes.touch, sizes.touch] });
    return show(map, L.marker([lat, lng], { icon, interactive, zIndexOffset, keyboard: false }));
  }, [map, html, lat, lng, interactive, zIndexOffset]);
  return createPortal(children, html);
}

const viewOf = (map) => ({
  pxPerKm: pxPerKmAt(map.getZoom(), map.getCenter().lat),
  toPixel: (point) => map.latLngToContainerPoint(point),
});

export function Labels({ map, ...surface }) {
  const [view, setView] = useState(() => viewOf(map));
  useEffect(() => {
    const redraw = () => setView(viewOf(map));
    map.on('moveend', redraw);
    return () => map.off('moveend', redraw);
  }, [map]);

  return useMapLabels(surface, view).map((label) => (
    <Placed key={label.key} map={map} point={label} zIndexOffset={-1000}>
      <MapLabel label={label} />
    </Placed>
  ));
}
