import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { SelectField } from '@/components/organisms/SelectField';

import { OverlayProvider } from './OverlayProvider';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

function Wrapper({ children }: { children: ReactNode }) {
  return (
    <OverlayProvider topLayer={<Button label="SOS" onPress={jest.fn()} />}>
      {children}
    </OverlayProvider>
  );
}

function DeleteButton({
  onResult,
}: {
  onResult: (isConfirmed: boolean) => void;
}) {
  const confirm = useConfirm();
  const options = {
    confirmLabel: 'Yes',
    message: 'This is final.',
    title: 'Delete?',
  };
  return (
    <Button
      label="Delete"
      onPress={() => void confirm(options).then(onResult)}
    />
  );
}

function SaveButton() {
  const displayToast = useToast();
  return (
    <Button
      label="Save"
      onPress={() => {
        displayToast({ message: 'Saved' });
      }}
    />
  );
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => Promise.resolve());
}

async function openDialog() {
  const onResult = jest.fn();
  render(<DeleteButton onResult={onResult} />, { wrapper: Wrapper });
  await pressButton('Delete');
  return onResult;
}

test.each([
  ['Yes', true],
  ['Cancel', false],
  ['Dismiss', false],
])('pressing %s resolves the confirmation to %s', async (name, expected) => {
  const onResult = await openDialog();

  await pressButton(name);

  expect(onResult).toHaveBeenCalledWith(expected);
  expect(screen.queryByText('Delete?')).toBeNull();
});

test('the Android back button cancels the confirmation', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onResult = await openDialog();
  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

  await act(() => Promise.resolve(handleBackPress()));

  expect(onResult).toHaveBeenCalledWith(false);
});

test.each([
  [100, [[false]]],
  [20, []],
])(
  'dragging the handle down by %d points reports %j',
  async (distance, expectedCalls) => {
    const onResult = await openDialog();
    const handle = screen.getByTestId('sheet-handle');

    fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 400 } });
    fireEvent(handle, 'responderRelease', {
      nativeEvent: { pageY: 400 + distance },
    });
    await act(() => Promise.resolve());

    expect(onResult.mock.calls).toEqual(expectedCalls);
  },
);

test('a dialog hides the screen from screen readers, but not the top layer', async () => {
  await openDialog();

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
});

test('a dialog closes when its owner unmounts', async () => {
  await openDialog();

  screen.rerender(<SaveButton />);

  expect(screen.queryByText('Delete?')).toBeNull();
});

test('a toast is announced to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<SaveButton />, { wrapper: Wrapper });

  await pressButton('Save');

  expect(announce).toHaveBeenCalledWith('Saved');
});

test('searching an option sheet leaves only the matching options', async () => {
  const options = [
    { label: 'Head Office', value: 'office' },
    { label: 'Harbour Terminal', value: 'harbour' },
  ];
  render(
    <SelectField
      isSearchable
      label="Site"
      onChange={jest.fn()}
      options={options}
      value={null}
    />,
    { wrapper: Wrapper },
  );
  await pressButton(/^Site/);

  fireEvent.changeText(screen.getByLabelText('Search'), ' HARB');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Harbour Terminal');
});
