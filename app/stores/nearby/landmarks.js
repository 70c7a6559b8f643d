import { useQueries } from '@tanstack/react-query';
import { fetchLandmarks } from '../../api/places';

const joined = (results) => results.flatMap(({ data }) => data ?? []);

/** A `layer` of named places around these dongs. Which dongs must not depend on the viewport. */
export const useLandmarks = (codes, layer, enabled = true) =>
  useQueries({
    queries: codes.map((code) => ({
      queryKey: ['landmarks', code, layer],
      queryFn: () => fetchLandmarks(code, layer),
      staleTime: Infinity,
      structuralSharing: false,
      enabled,
    })),
    combine: joined,
  });
