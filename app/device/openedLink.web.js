export const forgetOpenedLink = () => window.history.replaceState(null, '', '/');
