import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/atoms/IconButton';
import { Input, type InputProps } from '@/components/atoms/Input';

import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Masks the text and adds a button that reveals it. */
  isSecure?: boolean;
}

export function TextField({
  error,
  hint,
  isOptional,
  isSecure,
  label,
  tone,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const secureProps: Partial<InputProps> = {
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !isRevealed,
    trailing: (
      <IconButton
        color="textSecondary"
        icon={isRevealed ? EyeOff : Eye}
        label={isRevealed ? 'Hide characters' : 'Show characters'}
        onPress={() => {
          setIsRevealed(!isRevealed);
        }}
        size={20}
      />
    ),
  };
  return (
    <Field error={error} hint={hint} isOptional={isOptional} label={label}>
      <Input
        label={label}
        tone={error ? 'danger' : tone}
        {...(isSecure && secureProps)}
        {...inputProps}
      />
    </Field>
  );
}
