import { uploadPhoto } from '../../api/profile';
import { createProfile } from '../../api/session';
import { showError } from '../toast';
import { adoptMe, refreshMe, useSession } from './session';

let stopWaiting;

/** The account can appear without an answer to this save, so the photo waits for the account. */
function addPhotoOnceSignedUp(photo) {
  stopWaiting?.();
  stopWaiting = useSession.subscribe(({ phase }) => {
    if (phase === 'needsProfile') return;
    stopWaiting();
    if (phase !== 'member' || !photo) return;
    uploadPhoto(photo).then(refreshMe, () => showError('photo_not_saved'));
  });
}

export async function completeProfile(profile, photo) {
  addPhotoOnceSignedUp(photo);
  try {
    adoptMe(await createProfile(profile));
  } catch (error) {
    // The answer may have been lost after the account was made.
    await refreshMe();
    if (useSession.getState().phase !== 'member') throw error;
  }
}
