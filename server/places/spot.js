const RADIANS = Math.PI / 180;

/** A PostgreSQL point in Mercator's projection, where east and north count alike for "nearest". */
export const spotOf = ({ lat, lng }) => `(${lng * RADIANS},${Math.asinh(Math.tan(lat * RADIANS))})`;
