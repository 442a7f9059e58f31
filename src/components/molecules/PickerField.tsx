import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { InputFrame } from '@/components/atoms/InputFrame';
import { Touchable } from '@/components/atoms/Touchable';

import { Field, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  icon?: LucideIcon;
  onPress: () => void;
  placeholder?: string;
  valueText: string | undefined;
}

/** A field whose value is chosen elsewhere, such as in a sheet or a date picker. */
export function PickerField({
  icon = ChevronDown,
  onPress,
  placeholder = 'Choose',
  valueText,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable label={`${fieldProps.label}, ${text}`} onPress={onPress}>
        <InputFrame tone={fieldProps.error ? 'danger' : undefined}>
          <View style={styles.content}>
            <AppText
              color={valueText === undefined ? 'textSecondary' : 'text'}
              style={styles.value}
              variant="input"
            >
              {text}
            </AppText>
            <Icon color="textSecondary" icon={icon} />
          </View>
        </InputFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  value: { flex: 1 },
});
