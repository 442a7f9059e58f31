import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

/** The props of a control that edits one value. */
export interface ValueProps<Value> {
  error?: string;
  onChange: (value: Value) => void;
  value: Value;
}

/** Binds a control to the form field `name`. Text inputs use FormTextField instead. */
export function useField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>(
  control: Control<Values, unknown, Output>,
  name: Name,
): ValueProps<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  return {
    error: fieldState.error?.message,
    onChange: field.onChange,
    value: field.value,
  };
}
