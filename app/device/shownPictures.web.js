// A page cannot reach the browser's cache.
export async function forgetShownPictures() {}
