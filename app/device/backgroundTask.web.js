const nothing = async () => {};

/** A closed tab runs nothing. */
export const backgroundTask = { start: nothing, stop: nothing };
