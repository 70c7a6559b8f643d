import { setStringAsync } from 'expo-clipboard';
import i18next from 'i18next';
import { invitationLine } from '../../../rules/invitation.js';
import { canShare, shareLink } from '../../device/handOff';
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

export function shareMeetup(meetup) {
  const path = `/m/${meetup.id}`;
  const { publicUrl } = useServerConfig.getState();
  const url = publicUrl ? publicUrl.replace(/\/$/, '') + path : absoluteUrl(path);
  if (!canShare()) return copyText(url, 'meetup.detail.linkCopied');
  const text = `${meetup.title}\n${invitationLine(meetup, i18next.language)}`;
  return shareLink({ text, url }).catch(showError);
}
