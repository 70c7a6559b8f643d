import { useState } from 'react';
import { accountStorage } from '../../caching/storage';
import { choosePhoto, openCameraSettings, recoverPhoto } from '../../device/chatPhotos';
import { openRoute } from '../navigation';
import { useSession } from '../session/session';
import { showError } from '../toast';
import { useChats, useChatSync } from './chat';

// Where the photo that is being chosen should go. Android may end the app while the camera is open.
const DESTINATION_KEY = 'chat:photoDestination';

function queuePhoto(sync, photo, { meetupId, replyToId }) {
  const refusal = sync.sendPhoto(meetupId, photo, { replyToId });
  if (refusal) showError(refusal);
  else sync.setReply(meetupId, null);
  return !refusal;
}

/** Sends the photo that an earlier run was waiting for, and opens its room. It needs the chat started. */
export function startPhotoRecovery(accountId) {
  const storage = accountStorage(accountId);
  const { sync } = useChats.getState();
  let stopped = false;

  async function recover() {
    const destination = await storage.get(DESTINATION_KEY);
    if (!destination) return;
    await storage.remove(DESTINATION_KEY);
    const photo = await recoverPhoto();
    if (!photo || stopped || !queuePhoto(sync, photo, destination)) return;
    openRoute({ name: 'MeetupChat', params: { meetupId: destination.meetupId } });
  }

  recover().catch(() => showError('not_an_image'));
  return () => (stopped = true);
}

/** `send(source)` lets the member choose or take a photo, and puts it in the room's outbox. */
export function usePhotoSending(meetupId, onSent) {
  const sync = useChatSync();
  const [cameraDenied, setCameraDenied] = useState(false);

  async function send(source) {
    const storage = accountStorage(useSession.getState().accountId);
    const destination = { meetupId, replyToId: useChats.getState().replies[meetupId] };
    // Not awaited: a browser opens its picker only straight from a tap.
    storage.set(DESTINATION_KEY, destination).catch(() => {});
    const { photo, denied, unreadable } = await choosePhoto(source).catch(() => {
      showError(source === 'camera' ? 'camera_failed' : 'not_an_image');
      return {};
    });
    storage.remove(DESTINATION_KEY).catch(() => {});
    setCameraDenied(Boolean(denied));
    if (unreadable) showError('not_an_image');
    if (photo && queuePhoto(sync, photo, destination)) onSent();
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
