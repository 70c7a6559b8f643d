import { partialMatchKey, useMutation, useQuery } from '@tanstack/react-query';
import { recoverLostAnswer } from '../../api/lostAnswer.js';
import * as profileApi from '../../api/profile';
import { fetchMe, revokeOtherTokens } from '../../api/session';
import { refreshAccount } from '../live/accountChanges';
import { useWatch } from '../live/watched';
import { meetupCopies, useNewestOfEach } from '../meetups/meetupCopies';
import { unregisterDevice } from '../notifications/device';
import { usePagedQuery } from '../pagedQuery';
import { editMe, refreshMe, useSession } from './session';
import { endSession, signOut } from './signIn';
import { showError } from '../toast';

export function useUserProfile(userId) {
  useWatch('userId', userId);
  return useQuery({ queryKey: ['user', userId], queryFn: () => profileApi.fetchUser(userId) });
}

/** `role` is hosted or joined; without it, both. */
export function useMyMeetups(role) {
  const query = usePagedQuery(['myMeetups', role], async (cursor) => {
    const page = await profileApi.fetchMyMeetups(role, cursor);
    meetupCopies.keep(page.items);
    return page;
  });
  return { ...query, data: useNewestOfEach(query.data) };
}

const updateMe = (changes) =>
  recoverLostAnswer(profileApi.updateMe(changes), async () =>
    partialMatchKey(await fetchMe(), changes)
  );

function savePhoto(photo) {
  const { photoUrl } = useSession.getState().me;
  const request = photo ? profileApi.uploadPhoto(photo) : profileApi.removePhoto();
  return recoverLostAnswer(request, async () => (await fetchMe()).photoUrl !== photoUrl);
}

/** `photo` is a picked photo, null to remove it, or undefined to keep it. */
export async function saveProfile(changes, photo) {
  const { accountId } = useSession.getState();
  try {
    if (Object.keys(changes).length > 0) await updateMe(changes);
    editMe(changes);
    if (photo !== undefined) await savePhoto(photo);
  } finally {
    if (useSession.getState().accountId === accountId) await refreshAccount({ changed: 'profile' });
  }
}

/** A mutation that takes the settings to change, such as `{ reminders: false }`. */
export const useSaveNotificationSettings = () =>
  useMutation({
    mutationFn: (notificationSettings) => updateMe({ notificationSettings }),
    onSuccess(reply, changes) {
      const { notificationSettings } = useSession.getState().me;
      editMe({ notificationSettings: { ...notificationSettings, ...changes } });
    },
    onError: showError,
  });

/** Signs out even when the server cannot be told to forget this device. */
export const useSignOut = () => useMutation({ mutationFn: unregisterDevice, onSettled: signOut });

export const useSignOutOthers = () =>
  useMutation({ mutationFn: revokeOtherTokens, onError: showError });

export const useDeleteAccount = () =>
  useMutation({
    // A deleted account's next request is refused, which ends the session.
    mutationFn: () =>
      recoverLostAnswer(profileApi.deleteAccount(), () =>
        refreshMe().then(() => !useSession.getState().accountId)
      ),
    onSuccess: () => endSession('account_deleted'),
    onError: showError,
  });
