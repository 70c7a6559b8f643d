import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `move` when `center` or `spanKm` changes, and not for the view that the map opens on. */
export function useRecenter({ lat, lng }, spanKm, move) {
  const view = `${lat} ${lng} ${spanKm}`;
  const shown = useRef(view);
  const moveMap = useEffectEvent(move);

  useEffect(() => {
    if (shown.current !== view) moveMap();
    shown.current = view;
  }, [view]);
}
