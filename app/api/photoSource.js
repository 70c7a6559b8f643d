import { getToken } from './client';
import { serverUrl } from './serverUrl';

/** What expo-image needs for a picture that the server shows only to those who may see it. */
export const photoSourceOf = (path) => ({
  uri: serverUrl + path,
  headers: { Authorization: `Bearer ${getToken()}` },
});
