import { describeShape } from './shape.js';

export const parseDongs = (files) =>
  files.flatMap(({ bytes }) =>
    JSON.parse(bytes).features.map(({ properties, geometry }) => ({
      code: properties.adm_cd2,
      name: properties.adm_nm.split(' ').at(-1),
      district: properties.sggnm,
      ...describeShape(geometry),
    }))
  );
