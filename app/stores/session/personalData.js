import { useMutation } from '@tanstack/react-query';
import { fetchPersonalData } from '../../api/personalData';
import { forgetFile, saveFile } from '../../device/saveFile';
import { showError } from '../toast';

const FILE = { name: 'beongae-data.json', mimeType: 'application/json' };

export const useDownloadMyData = () =>
  useMutation({
    mutationFn: async () => saveFile({ ...FILE, bytes: await fetchPersonalData() }),
    onError: showError,
  });

/** An account's service: the app's own copy of the file goes when the account does. */
export const startPersonalData = () => () => forgetFile(FILE.name);
