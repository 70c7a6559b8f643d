import Constants from 'expo-constants';

const { extra, hostUri } = Constants.expoConfig;

// Under `npm run phone`, the demo is on the computer from which Expo Go loaded the app.
export const serverUrl = extra.demoPort
  ? `http://${hostUri.split(':')[0]}:${extra.demoPort}`
  : extra.apiUrl;
