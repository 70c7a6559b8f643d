import { lazy, Suspense } from 'react';

// Leaflet is fetched when a map first opens. If that fails, the outlines still draw.
const BrowserMap = lazy(() =>
  import('./LeafletMap').catch(() => ({ default: require('./OutlineMap').default }))
);

export default function MapSurface(props) {
  return (
    <Suspense>
      <BrowserMap {...props} />
    </Suspense>
  );
}
