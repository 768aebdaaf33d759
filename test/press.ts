import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button to appear and be enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
