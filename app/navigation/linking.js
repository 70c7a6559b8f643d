import { createURL, getLinkingURL } from 'expo-linking';
import { routePaths } from './routePaths';

export const linking = {
  // The system hands over only the https links of our own server.
  prefixes: [createURL('/'), 'beongae://', 'https://*'],
  // The latest link, not only the one at launch: it may have come while nobody was signed in.
  getInitialURL: getLinkingURL,
  config: { initialRouteName: 'Tabs', screens: routePaths },
};
