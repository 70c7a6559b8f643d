import { uploadPhoto } from '../../api/profile';
import { createProfile } from '../../api/session';
import { accountStorage } from '../../caching/storage';
import { showError } from '../toast';
import { adoptMe, refreshMe, useSession } from './session';

// Stored before the save, since the app can be killed between that and its answer.
const KEY = 'signUp';
const storage = () => accountStorage(useSession.getState().accountId);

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
  await storage()
    .set(KEY, { hasPhoto: Boolean(photo) })
    .catch(() => {});
  try {
    adoptMe(await createProfile(profile));
  } catch (error) {
    // The answer may have been lost after the account was made.
    await refreshMe();
    if (useSession.getState().phase !== 'member') throw error;
  }
}

/** Resolves to true, once, for a member who has just signed up here, in this run or a killed one. */
export async function finishSignUp() {
  const signUp = await storage().get(KEY);
  if (!signUp) return false;
  await storage().remove(KEY);
  const wasKilled = !stopWaiting;
  if (signUp.hasPhoto && wasKilled) showError('photo_not_saved');
  return true;
}
