import { setStringAsync } from 'expo-clipboard';
import i18next from 'i18next';
import { canShare, shareLink } from '../../device/handOff';
import { formatLongDay, formatTime } from '../../utils/time';
import { absoluteUrl, useServerConfig } from '../serverConfig';
import { showError, showToast } from '../toast';

export async function copyText(text, confirmation) {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) showToast(i18next.t(confirmation));
  else showError('copy_failed');
}

/** A pin has no address, so its coordinates stand in: every maps app can search for those. */
export const copyAddress = ({ placeAddress, placeLat, placeLng }) =>
  copyText(
    placeAddress || `${placeLat.toFixed(6)}, ${placeLng.toFixed(6)}`,
    'meetup.detail.addressCopied'
  );

export function shareMeetup({ id, title, startAt, placeName }) {
  const path = `/m/${id}`;
  const { publicUrl } = useServerConfig.getState();
  const url = publicUrl ? publicUrl.replace(/\/$/, '') + path : absoluteUrl(path);
  if (!canShare()) return copyText(url, 'meetup.detail.linkCopied');
  // "Today" would be wrong for someone who reads it tomorrow.
  const text = `${title}\n${formatLongDay(startAt)} ${formatTime(startAt)} · ${placeName}`;
  return shareLink({ text, url }).catch(showError);
}
