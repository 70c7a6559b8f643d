import { useEffect, useEffectEvent, useRef } from 'react';
import { distanceKm } from '../../../../rules/distance.js';

const SAME_PLACE_KM = 0.002;

/**
 * Calls `move` when `center` or `spanKm` changes, unless the map is already there, as it is when a
 * screen hands back what the map reported. Returns the function that notes where the map is.
 */
export function useRecenter({ lat, lng }, spanKm, move) {
  const shown = useRef({ center: { lat, lng }, spanKm });
  const moveMap = useEffectEvent(move);

  useEffect(() => {
    const before = shown.current;
    shown.current = { center: { lat, lng }, spanKm };
    if (before.spanKm !== spanKm || distanceKm(before.center, { lat, lng }) > SAME_PLACE_KM)
      moveMap();
  }, [lat, lng, spanKm]);

  return (center) => {
    shown.current.center = center;
  };
}
