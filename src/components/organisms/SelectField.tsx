import { useState, type ReactElement } from 'react';

import type { FieldProps } from '@/components/molecules/Field';
import type { ChoiceProps } from '@/components/molecules/option';
import { PickerField } from '@/components/molecules/PickerField';

import { OptionSheet } from './OptionSheet';

interface SelectFieldProps<Value extends string>
  extends ChoiceProps<Value>, FieldProps {
  emptyHint?: string;
  isSearchable?: boolean;
  placeholder?: string;
}

export function SelectField<Value extends string>({
  emptyHint,
  isSearchable,
  onChange,
  options,
  value,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        onPress={() => {
          setIsOpen(true);
        }}
        valueText={options.find((option) => option.value === value)?.label}
        {...fieldProps}
      />
      <OptionSheet
        emptyHint={emptyHint}
        isOpen={isOpen}
        isSearchable={isSearchable}
        label={fieldProps.label}
        onChange={onChange}
        onClose={() => {
          setIsOpen(false);
        }}
        options={options}
        value={value}
      />
    </>
  );
}
