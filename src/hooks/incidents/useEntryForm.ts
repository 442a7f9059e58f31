import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type UseFormReturn,
} from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';

import { setServerErrors } from '@/hooks/forms/setServerErrors';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';

type TextValues = Record<string, string>;

interface EntryFormOptions<Values extends TextValues> {
  defaultValues: DefaultValues<Values>;
  /** Asks before leaving the screen with unsaved text. */
  isGuarded: boolean;
  onSaved: () => void;
  /** A rejection keeps the values, and shows in the form. */
  saveEntry: (entry: Values & { id: string }) => unknown;
  schema: z.ZodType<Values, Values>;
}

export interface EntrySubmission {
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
  isSubmitting: boolean;
  submitForm: () => void;
}

interface EntryForm<Values extends TextValues> {
  form: UseFormReturn<Values, unknown, Values>;
  submission: EntrySubmission;
}

/** A form that adds a note or a witness. Retrying the same values reuses their id, so they are stored once. */
export function useEntryForm<Values extends TextValues>({
  defaultValues,
  isGuarded,
  onSaved,
  saveEntry,
  schema,
}: EntryFormOptions<Values>): EntryForm<Values> {
  const form = useForm<Values, unknown, Values>({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const idsByValuesRef = useRef(new Map<string, string>());
  const { errors, isDirty, isSubmitting } = form.formState;
  useDiscardGuard(isGuarded && isDirty);

  async function submitValues(values: Values): Promise<void> {
    const key = JSON.stringify(values);
    const id = idsByValuesRef.current.get(key) ?? createUuid();
    idsByValuesRef.current.set(key, id);
    try {
      await saveEntry({ ...values, id });
      idsByValuesRef.current.clear();
      form.reset();
      onSaved();
    } catch (error) {
      setServerErrors(form, error);
    }
  }

  return {
    form,
    submission: {
      errorMessage: errors.root?.message,
      isSubmitting,
      submitForm: () => void form.handleSubmit(submitValues)(),
    },
  };
}
