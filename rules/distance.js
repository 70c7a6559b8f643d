import { NEARBY_KM } from './limits.js';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export const venueOf = (meetup) => ({ lat: meetup.placeLat, lng: meetup.placeLng });

export const centerOf = (neighborhood) => ({
  lat: neighborhood.centerLat,
  lng: neighborhood.centerLng,
});

export function distanceKm(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export const latDegrees = (km) => km / EARTH_RADIUS_KM / RADIANS;
export const lngDegrees = (km, lat) => latDegrees(km) / Math.cos(lat * RADIANS);

/** The box that reaches `km` north, south, east and west of `point`. */
export const boxAround = ({ lat, lng }, km) => ({
  minLat: lat - latDegrees(km),
  maxLat: lat + latDegrees(km),
  minLng: lng - lngDegrees(km, lat),
  maxLng: lng + lngDegrees(km, lat),
});

export const isNearby = (from, to) => distanceKm(from, to) <= NEARBY_KM;

/** The only distance that is ever shown: up to the next half kilometre. */
export const roundedKm = (km) => Math.max(0.5, Math.ceil(km * 2) / 2);

/** A box that holds every point within 3 km of any point in `bounds`. */
export function nearbyBoxOf({ minLat, minLng, maxLat, maxLng }) {
  const latMargin = latDegrees(NEARBY_KM);
  // A degree of longitude is shortest at the northern edge.
  const lngMargin = lngDegrees(NEARBY_KM, maxLat + latMargin);
  return {
    minLat: minLat - latMargin,
    minLng: minLng - lngMargin,
    maxLat: maxLat + latMargin,
    maxLng: maxLng + lngMargin,
  };
}

export const boxContains = (box, { lat, lng }) =>
  lat >= box.minLat && lat <= box.maxLat && lng >= box.minLng && lng <= box.maxLng;
