import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

export const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

/** Waits for the control. Of several with that name, it takes the one in the sheet on top. */
export const pressTopmost = async (name, role = 'button') =>
  fireEventAsync.press((await screen.findAllByRole(role, { name })).at(-1));
