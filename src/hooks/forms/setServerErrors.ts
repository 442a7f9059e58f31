import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { toRequestError } from '@/data/errors';

/** Puts each field error of a failed request under its field. Any other failure becomes `errors.root`. */
export function setServerErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const { fieldErrors, message } = toRequestError(error);
  const formErrors = Object.entries(fieldErrors).filter(
    ([name]) => name in form.getValues(),
  );
  for (const [name, messages] of formErrors) {
    form.setError(name as FieldPath<Values>, { message: messages.join(' ') });
  }
  if (formErrors.length === 0) {
    form.setError('root', { message });
  }
}
