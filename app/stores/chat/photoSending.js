import { useState } from 'react';
import { choosePhoto, openCameraSettings } from '../../device/chatPhotos';
import { showError } from '../toast';
import { useChatSync } from './chat';

/** `send(source)` lets the member choose or take a photo, and puts it in the room's outbox. */
export function usePhotoSending(meetupId, { replyToId, onSent }) {
  const sync = useChatSync();
  const [cameraDenied, setCameraDenied] = useState(false);

  async function send(source) {
    const failure = source === 'camera' ? 'camera_failed' : 'not_an_image';
    const { photo, denied } = await choosePhoto(source).catch(() => {
      showError(failure);
      return {};
    });
    setCameraDenied(Boolean(denied));
    if (!photo) return;
    const refusal = sync.sendPhoto(meetupId, photo, { replyToId });
    if (refusal) showError(refusal);
    else onSent();
  }

  return {
    send,
    cameraDenied,
    dismiss: () => setCameraDenied(false),
    openSettings() {
      setCameraDenied(false);
      openCameraSettings().catch(showError);
    },
  };
}
