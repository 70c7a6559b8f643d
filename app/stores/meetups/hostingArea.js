import { useState } from 'react';
import { isExpired, neighborhoodCovering } from '../../../rules/neighborhood.js';
import { serverNow } from '../clock';
import { useLocation } from '../nearby/location';
import { useMe } from '../session/session';

/**
 * The neighborhoods in which the member may host (`allowed`), and the `likeliest` of them: the one
 * that covers `venue`, else the one that they are in, else the first.
 */
export function useHostingAreas(venue) {
  const [hereCode] = useState(() => useLocation.getState().dong?.code);
  const allowed = useMe().neighborhoods.filter((one) => !isExpired(one, serverNow()));
  const likeliest =
    (venue && neighborhoodCovering(allowed, venue, serverNow())) ??
    allowed.find(({ code }) => code === hereCode) ??
    allowed[0];
  return { allowed, likeliest };
}
