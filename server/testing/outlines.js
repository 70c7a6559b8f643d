// Small boundary files of our own making.

/** A ring from pairs of digits, each `unit` degrees east and north of 126.9, 37.5. */
export const ring = (corners, unit = 0.01) =>
  corners.split(' ').map(([east, north]) => [126.9 + east * unit, 37.5 + north * unit]);

export const feature = (adm_cd2, rings = [ring('04 14 16 06 04')], properties) => ({
  type: 'Feature',
  properties: { adm_cd2, adm_nm: '서울특별시 마포구 새동', sggnm: '마포구', ...properties },
  geometry: { type: 'Polygon', coordinates: rings },
});

export const collection = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

export const file = (text, name = 'new.geojson') => ({ name, bytes: Buffer.from(text) });
