export { clearInitialURL as forgetOpenedLink, useLinkingURL as useOpenedLink } from 'expo-linking';

/** This is the installed app. */
export const installedAppLink = () => null;
