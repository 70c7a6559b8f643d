import { Image } from 'expo-image';

/** Profile photos are cached on disk, for being offline. They show whom the account has met. */
export const forgetShownPictures = () => Image.clearDiskCache();
