// Only a browser's tab has a title.
export const pageTitle = () => '';

export function showCountInTitle() {}
