import { hasPageFlag } from './pageFlags';

export const forgetOpenedLink = () => window.history.replaceState(null, '', '/');

export const useOpenedLink = () => window.location.href;

/** The navigator reads a browser's address by itself. */
export const linkSource = {};

/** The address of `path` in the installed app, if the operator has published one. */
export const installedAppLink = (path) => (hasPageFlag('phone-app') ? `beongae://${path}` : null);
