import { setStringAsync } from 'expo-clipboard';

/** Resolves to whether the text was copied. */
export const copyToClipboard = (text) => setStringAsync(text).catch(() => false);
