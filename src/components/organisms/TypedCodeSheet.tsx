import { useState, type ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { TextField } from '@/components/molecules/TextField';

import { BottomSheet } from './BottomSheet';

const MAX_CODE_LENGTH = 64;

interface TypedCodeSheetProps {
  codeLabel: string;
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (code: string) => void;
}

export function TypedCodeSheet({
  codeLabel,
  isOpen,
  onClose,
  onSubmit,
}: TypedCodeSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitCode(): void {
    const code = text.trim();
    if (code === '') {
      setError('Enter the code.');
      return;
    }
    setText('');
    onClose();
    onSubmit(code);
  }

  return (
    <BottomSheet
      actions={<Button label="Submit code" onPress={submitCode} />}
      isOpen={isOpen}
      onClose={onClose}
      title="Type the code"
    >
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        error={error}
        hint="It is printed under the QR code."
        label={codeLabel}
        maxLength={MAX_CODE_LENGTH}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitCode}
        returnKeyType="done"
        value={text}
      />
    </BottomSheet>
  );
}
