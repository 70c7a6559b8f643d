import { useMutation } from '@tanstack/react-query';
import { putNearbyAlert } from '../../api/neighborhoods';
import { askIfAskable } from '../notifications/notificationPermission';
import { showError } from '../toast';
import { changeNeighborhood } from './neighborhoods';

/** A mutation that takes the categories to hear of (empty: all), or null to turn the alert off. */
export const useNearbyAlert = (code) =>
  useMutation({
    mutationFn: (categories) =>
      changeNeighborhood(
        code,
        putNearbyAlert(code, categories),
        (held) => held?.alertCategories?.join() === categories?.join()
      ),
    onSuccess: (_, categories) => void (categories && askIfAskable()),
    onError: showError,
  });
