import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as profileApi from '../../api/profile';
import { listenToSocket } from '../../api/socket';
import { unregisterDevice } from '../notifications/notifications';
import { usePagedQuery } from '../pagedQuery';
import { queryClient } from '../queryClient';
import { endSession, refreshMe, signOut } from './session';
import { showError } from '../toast';

export const useUserProfile = (userId) =>
  useQuery({ queryKey: ['user', userId], queryFn: () => profileApi.fetchUser(userId) });

/** `role` is hosted or joined; without it, both. */
export function useMyMeetups(role) {
  const query = usePagedQuery(['myMeetups', role], (cursor) =>
    profileApi.fetchMyMeetups(role, cursor)
  );
  const { refetch } = query;
  useEffect(() => {
    const refresh = () => refetch();
    return listenToSocket({ 'account:changed': refresh, 'meetup:touched': refresh });
  }, [refetch]);
  return query;
}

/** `photo` is a picked photo, null to remove it, or undefined to keep it. */
export async function saveProfile(changes, photo) {
  try {
    await profileApi.updateMe(changes);
    if (photo) await profileApi.uploadPhoto(photo);
    if (photo === null) await profileApi.removePhoto();
  } finally {
    await refreshMe();
    queryClient.invalidateQueries();
  }
}

/** A mutation that takes the settings to change, such as `{ reminders: false }`. */
export const useSaveNotificationSettings = () =>
  useMutation({
    mutationFn: (notificationSettings) => profileApi.updateMe({ notificationSettings }),
    onSuccess: () => refreshMe(),
    onError: showError,
  });

/** Signs out even when the server cannot be told to forget this device. */
export const useSignOut = () => useMutation({ mutationFn: unregisterDevice, onSettled: signOut });

export const useDeleteAccount = () =>
  useMutation({
    mutationFn: profileApi.deleteAccount,
    onSuccess: () => endSession('account_deleted'),
    onError: showError,
  });
