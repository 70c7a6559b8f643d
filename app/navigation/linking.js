import { createURL } from 'expo-linking';
import { linkSource } from '../stores/session/publicPages';
import { routePaths } from './routePaths';

export const linking = {
  // The system hands over only the https links of our own server.
  prefixes: [createURL('/'), 'beongae://', 'https://*'],
  ...linkSource,
  config: { initialRouteName: 'Tabs', screens: routePaths },
};
