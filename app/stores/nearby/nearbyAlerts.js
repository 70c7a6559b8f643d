import { useMutation } from '@tanstack/react-query';
import { putNearbyAlert } from '../../api/neighborhoods';
import { refreshAccount } from '../live/accountChanges';
import { askIfAskable } from '../notifications/notificationPermission';
import { showError } from '../toast';

/** A mutation that takes the categories to hear of (empty: all), or null to turn the alert off. */
export const useNearbyAlert = (code) =>
  useMutation({
    mutationFn: (categories) => putNearbyAlert(code, categories),
    onSuccess: (_, categories) => void (categories && askIfAskable()),
    onError: showError,
    // Also after a failure, which may only have been a lost answer.
    onSettled: () => refreshAccount({ changed: 'neighborhoods' }),
  });
