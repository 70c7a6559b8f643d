import { hasMap } from '../hasMap';
import OutlineMap from './OutlineMap';
import ProviderMap from './ProviderMap';

export default function MapSurface(props) {
  return hasMap() ? <ProviderMap {...props} /> : <OutlineMap {...props} />;
}
