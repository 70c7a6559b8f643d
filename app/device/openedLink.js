import { clearInitialURL, getLinkingURL, useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';

// iOS keeps the first of two links, so the latest one is remembered here.
let latest = null;

/** The link that waits while nobody is signed in. */
export function useOpenedLink() {
  const link = useLinkingURL();
  useEffect(() => {
    latest = link;
  }, [link]);
  return link;
}

/** The system keeps a link for as long as the process lives, and would open it with every start. */
export function forgetOpenedLink() {
  latest = null;
  clearInitialURL();
}

/** Hands each link to the navigator once. */
export const linkSource = {
  getInitialURL() {
    const link = latest ?? getLinkingURL();
    if (link) forgetOpenedLink();
    return link;
  },
  subscribe(open) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      forgetOpenedLink();
      open(url);
    });
    return () => subscription.remove();
  },
};

/** This is the installed app. */
export const installedAppLink = () => null;
