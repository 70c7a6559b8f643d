import { osName } from 'expo-device';

// Some Android makers put their build's fingerprint in `osName`, so only Apple's names are matched.
export const devicePlatform = ['iOS', 'iPadOS'].includes(osName) ? 'ios' : 'android';
