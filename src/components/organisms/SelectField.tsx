import { useState, type ReactElement } from 'react';

import type { FieldProps } from '@/components/molecules/Field';
import type { ChoiceProps } from '@/components/molecules/option';
import { PickerField } from '@/components/molecules/PickerField';

import { OptionSheet, type RemoteSearch } from './OptionSheet';

interface SelectFieldProps<Value extends string>
  extends ChoiceProps<Value>, FieldProps {
  emptyHint?: string;
  isSearchable?: boolean;
  placeholder?: string;
  remoteSearch?: RemoteSearch;
  /** The label of a `value` that may be missing from `options`. */
  valueText?: string;
}

export function SelectField<Value extends string>({
  emptyHint,
  isSearchable,
  onChange,
  options,
  remoteSearch,
  value,
  valueText,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        onPress={() => {
          setIsOpen(true);
        }}
        valueText={
          options.find((option) => option.value === value)?.label ?? valueText
        }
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
        remoteSearch={remoteSearch}
        value={value}
      />
    </>
  );
}
