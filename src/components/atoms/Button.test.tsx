import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('a press calls onPress', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button isLoading label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
