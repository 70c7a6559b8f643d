import { fireEvent, screen } from '@testing-library/react-native';

export const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
