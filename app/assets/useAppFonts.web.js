// public/index.html declares the fonts, and the browser swaps them in as they arrive.
export const useAppFonts = () => true;
