import i18next from 'i18next';
import { invitationLine } from '../../../rules/invitation.js';
import { endOf } from '../../../rules/meetupStatus.js';
import { copyToClipboard } from '../../device/clipboard';
import { canShare, shareLink } from '../../device/handOff';
import { formatDateAndTime } from '../../utils/time';
import { absoluteUrl, useServerConfig } from '../serverConfig';
import { showError, showToast } from '../toast';

export async function copyText(text, confirmation) {
  if (await copyToClipboard(text)) showToast(i18next.t(confirmation));
  else showError('copy_failed');
}

/** A pin has no address, so its coordinates stand in: every maps app can search for those. */
const addressOf = ({ placeAddress, placeLat, placeLng }) =>
  placeAddress || `${placeLat.toFixed(6)}, ${placeLng.toFixed(6)}`;

export const copyAddress = (meetup) => copyText(addressOf(meetup), 'meetup.detail.addressCopied');

export function shareMeetup(meetup) {
  const path = `/m/${meetup.id}`;
  const { publicUrl } = useServerConfig.getState();
  const url = publicUrl ? publicUrl.replace(/\/$/, '') + path : absoluteUrl(path);
  if (!canShare()) return copyText(url, 'meetup.detail.linkCopied');
  const text = `${meetup.title}\n${invitationLine(meetup, i18next.language)}`;
  return shareLink({ text, url }).catch(showError);
}

/** Says where the member will be, and until when, to someone who needs neither the app nor a link. */
export function tellFriend(meetup) {
  const text = i18next.t('meetup.friend.message', {
    replace: {
      title: meetup.title,
      place: meetup.placeName,
      address: addressOf(meetup),
      start: formatDateAndTime(meetup.startAt),
      end: formatDateAndTime(endOf(meetup)),
    },
  });
  return canShare() ? shareLink({ text }).catch(showError) : copyText(text, 'meetup.friend.copied');
}
