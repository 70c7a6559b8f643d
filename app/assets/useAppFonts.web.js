// public/page.css declares the fonts, and the browser swaps them in as they arrive.
export const useAppFonts = () => true;
