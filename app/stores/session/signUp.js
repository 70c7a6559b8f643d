import { recoverLostAnswer } from '../../api/lostAnswer.js';
import { uploadPhoto } from '../../api/profile';
import { createProfile, fetchMe } from '../../api/session';
import { accountStorage } from '../../caching/storage';
import { showError } from '../toast';
import { adoptMe, useSession } from './session';

// Stored before the save, since the app can be killed between that and its answer.
const KEY = 'signUp';
const storage = () => accountStorage(useSession.getState().accountId);

const noteSignUp = (signUp) =>
  storage()
    .set(KEY, signUp)
    .catch(() => {});

async function addPhoto(photo) {
  await recoverLostAnswer(uploadPhoto(photo), async () => (await fetchMe()).photoUrl);
  await noteSignUp({});
}

/** The form stays until the photo is stored too, so that no later photo can be overtaken by it. */
export async function completeProfile(profile, photo) {
  await noteSignUp({ hasPhoto: Boolean(photo) });
  // This try, or an earlier one, may have made the account and lost its answer.
  const me = await createProfile(profile).catch((error) =>
    fetchMe().catch(() => Promise.reject(error))
  );
  // If this fails, `finishSignUp` says so. Otherwise the first catch-up brings the photo's address.
  if (photo) await addPhoto(photo).catch(() => {});
  if (useSession.getState().accountId === me.id) adoptMe(me);
}

/** Resolves to true, once, for a member who has just signed up here, in this run or a killed one. */
export async function finishSignUp() {
  const signUp = await storage().get(KEY);
  if (!signUp) return false;
  await storage().remove(KEY);
  if (signUp.hasPhoto && !useSession.getState().me?.photoUrl) showError('photo_not_saved');
  return true;
}
