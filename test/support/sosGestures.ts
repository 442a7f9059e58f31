import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './clock';
import { pressControl } from './renderApp';

export function getSosButton() {
  return screen.getByLabelText('SOS');
}

/** Long-presses the SOS button and presses `choice` on its sheet. */
export async function chooseAlertType(
  choice: 'Cancel' | 'Duress' | 'Panic',
): Promise<void> {
  fireEvent(getSosButton(), 'longPress');
  await flushUpdates();
  await pressControl(choice);
}

export async function tapTitle(title: string, tapCount: number): Promise<void> {
  const heading = screen.getByRole('heading', { name: title });
  for (let index = 0; index < tapCount; index += 1) {
    fireEvent.press(heading);
  }
  await flushUpdates();
}
