import { Share } from 'react-native';

export const canShare = () => true;

// Android shares only the message, so the link goes inside it.
export const shareLink = ({ text, url }) =>
  Share.share({ message: url ? `${text}\n${url}` : text });
