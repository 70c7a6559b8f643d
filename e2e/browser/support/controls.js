export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Text on the screen that is on top: those below it stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const field = (page, name) => page.getByRole('textbox', { name });

export const alerts = (page) => page.getByRole('alert').filter({ visible: true });

export const confirm = (page, name) => button(page.getByRole('alertdialog'), name).click();

export const tap = (page, name) => button(page, name).click();

/** Taps the first button whose name holds `name`. */
export const tapFirst = (page, name) => page.getByRole('button', { name }).first().click();

/** A toast or a notification's banner. */
export const banner = (page, text) => page.getByRole('alert').filter({ hasText: text });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
