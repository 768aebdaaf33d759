import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './button';

it('ignores presses while it is loading', () => {
  const onPress = jest.fn();
  render(<Button label="Publish" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Publish', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
