import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './option';
import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';

export function RadioList<Value extends string>({
  label,
  onChange,
  options,
  value,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View aria-label={label} role="radiogroup">
      <RowGroup>
        {options.map((option) => (
          <RadioRow
            isSelected={option.value === value}
            key={option.value}
            onPress={() => {
              onChange(option.value);
            }}
            option={option}
          />
        ))}
      </RowGroup>
    </View>
  );
}
