import Constants from 'expo-constants';

/** The server's origin: `API_URL` at build time, or the demo's address under `npm run phone`. */
export const serverUrl = Constants.expoConfig?.extra?.apiUrl;
