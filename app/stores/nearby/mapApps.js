import { mapLinks } from '../../device/mapApps';
import { openUrl } from '../../device/openUrl';
import { showError } from '../toast';

function openFirst([link, ...others]) {
  if (!link) return showError('no_maps_app');
  return openUrl(link).catch(() => openFirst(others));
}

/** The maps apps to offer, each `{ id, open }`. They are handed the venue, and nothing else. */
export const mapAppsFor = ({ placeName: name, placeLat: lat, placeLng: lng }) =>
  Object.entries(mapLinks({ name, lat, lng })).map(([id, links]) => ({
    id,
    open: () => openFirst(links),
  }));
