import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/atoms/Chip';
import type { Option } from '@/components/molecules/option';
import { OptionSheet } from '@/components/organisms/OptionSheet';

interface FilterChipProps<Value extends string> {
  /** The option that removes the filter. */
  anyLabel: string;
  label: string;
  onChange: (value: Value | undefined) => void;
  options: readonly Option<Value>[];
  value: Value | undefined;
}

/** A chip that shows one filter's value and opens its options in a sheet. */
export function FilterChip<Value extends string>({
  anyLabel,
  label,
  onChange,
  options,
  value,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <View style={styles.container}>
      <Chip
        isSelected={value !== undefined}
        label={`${label}, ${selectedLabel ?? anyLabel}`}
        onPress={() => setIsOpen(true)}
        text={selectedLabel ?? label}
        trailingIcon={ChevronDown}
      />
      <OptionSheet<Value | ''>
        isOpen={isOpen}
        isSearchable={options.length > 7}
        label={label}
        onChange={(chosenValue) => onChange(chosenValue || undefined)}
        onClose={() => setIsOpen(false)}
        options={[{ label: anyLabel, value: '' }, ...options]}
        value={value ?? ''}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
});
