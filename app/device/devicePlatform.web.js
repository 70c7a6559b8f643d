/** A browser is not a device that could be pushed to. */
export const devicePlatform = null;
