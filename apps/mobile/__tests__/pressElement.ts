import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from './renderOnPhone';

export async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}
