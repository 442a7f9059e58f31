import type {
  ControllerFieldState,
  ControllerRenderProps,
  FieldPath,
  FieldPathValue,
  FieldValues,
} from 'react-hook-form';

/** The props of a control that edits one value. */
export interface ValueProps<Value> {
  error?: string;
  onChange: (value: Value) => void;
  value: Value;
}

/** Converts the argument of a Controller's `render` to ValueProps. */
export function bindField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  field,
  fieldState,
}: {
  field: ControllerRenderProps<Values, Name>;
  fieldState: ControllerFieldState;
}): ValueProps<FieldPathValue<Values, Name>> {
  return {
    error: fieldState.error?.message,
    onChange: field.onChange,
    value: field.value,
  };
}
