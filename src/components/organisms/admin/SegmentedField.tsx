import type { ReactElement } from 'react';

import { Field } from '@/components/molecules/Field';
import type { ChoiceProps } from '@/components/molecules/option';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';

export function SegmentedField<Value extends string>({
  error,
  ...choiceProps
}: ChoiceProps<Value> & { error?: string }): ReactElement {
  return (
    <Field error={error} label={choiceProps.label}>
      <SegmentedControl {...choiceProps} />
    </Field>
  );
}
