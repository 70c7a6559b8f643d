/** A phone app has no page to reload or close. */
export const warnBeforeUnload = () => () => {};
