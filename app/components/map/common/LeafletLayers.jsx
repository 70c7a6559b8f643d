import L from 'leaflet';
import { memo, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { centerOf } from '../../../../rules/distance.js';
import { colors, sizes, typography } from '../../../theme';
import { namesThatFit } from '../../../stores/nearby/mapView';

const NAME_STYLE = {
  ...typography.tiny,
  fontSize: 11,
  lineHeight: `${sizes.touch}px`,
  color: colors.muted,
  whiteSpace: 'nowrap',
  display: 'flex',
  justifyContent: 'center',
};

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
  useEffect(() => show(map, L.tileLayer(url)), [map, url]);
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

export const DongNames = memo(function DongNames({ map, features }) {
  const [, setMoves] = useState(0);
  useEffect(() => {
    const redraw = () => setMoves((moves) => moves + 1);
    map.on('moveend', redraw);
    return () => map.off('moveend', redraw);
  }, [map]);

  const { x: width, y: height } = map.getSize();
  const names = features.map(({ properties }) => ({
    ...properties,
    ...map.latLngToContainerPoint(centerOf(properties)),
  }));
  return namesThatFit(names, { width, height }).map((dong) => (
    <Placed key={dong.code} map={map} point={centerOf(dong)} zIndexOffset={-1000}>
      <span aria-hidden style={NAME_STYLE}>
        {dong.name}
      </span>
    </Placed>
  ));
});
