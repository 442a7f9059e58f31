import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { useToast } from '@/components/overlays/useToast';
import type { ListState } from '@/components/templates/ListScreen';
import {
  adminApi,
  type AdminRecord,
  type AdminRequest,
  type ResourceName,
} from '@/data/services/admin';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import { setServerErrors } from '@/hooks/forms/setServerErrors';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

/** Form fields have the names of the request's fields, so that server errors find them. */
export interface FormDefinition<Name extends ResourceName, Values> {
  getRecordName(record: AdminRecord<Name>): string;
  getValues(record: AdminRecord<Name>): Values;
  resource: Name;
  schema: z.ZodType<AdminRequest<Name>, Values>;
}

/** What the shared form screen needs, whatever the resource. */
export interface ResourceEditor {
  /** Leaves the screen without asking about unsaved changes. */
  closeForm: () => void;
  /** Why the last save failed. */
  errorMessage: string | undefined;
  id: string | undefined;
  isSubmitting: boolean;
  /** Undefined until an existing record has loaded. */
  recordName: string | undefined;
  resource: ResourceName;
  state: ListState;
  submitForm: () => void;
}

interface ResourceForm<Name extends ResourceName, Values extends FieldValues> {
  editor: ResourceEditor;
  form: UseFormReturn<Values, unknown, AdminRequest<Name>>;
  record: AdminRecord<Name> | undefined;
}

export function useResourceForm<
  Name extends ResourceName,
  Values extends FieldValues,
>(
  definition: FormDefinition<Name, Values>,
  id: string | undefined,
  initialValues: NoInfer<Values>,
): ResourceForm<Name, Values> {
  const { resource } = definition;
  const navigation = useAppNavigation();
  const displayToast = useToast();
  const [createRecord] = adminApi.useCreateAdminRecordMutation();
  const [updateRecord] = adminApi.useUpdateAdminRecordMutation();
  const { data: record, state } = useCachedQuery<AdminRecord<Name>>(
    adminApi.useGetAdminRecordQuery(id ? { id, resource } : skipToken),
  );
  const savedValues = record && definition.getValues(record);
  const form = useForm<Values, unknown, AdminRequest<Name>>({
    defaultValues: (savedValues ?? initialValues) as DefaultValues<Values>,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(definition.schema),
    values: savedValues,
  });
  const { dirtyFields, errors, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(Object.keys(dirtyFields).length > 0);

  function closeForm(): void {
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  /** Unchanged fields are omitted, so that a save cannot undo another admin's change. */
  function pickChanges(request: AdminRequest<Name>): Partial<AdminRequest> {
    const values = form.getValues();
    return Object.fromEntries(
      Object.entries(request).filter(
        ([name]) =>
          JSON.stringify(values[name]) !== JSON.stringify(savedValues?.[name]),
      ),
    );
  }

  async function saveRecord(request: AdminRequest<Name>): Promise<void> {
    try {
      const savedRecord = await (
        id
          ? updateRecord({ data: pickChanges(request), id, resource })
          : createRecord({ data: request, resource })
      ).unwrap();
      const name = definition.getRecordName(savedRecord);
      displayToast({ message: `${name} ${id ? 'saved' : 'added'}` });
      closeForm();
    } catch (error) {
      setServerErrors(form, error);
    }
  }

  const submit = form.handleSubmit(saveRecord);
  // The invalid field may be out of view.
  const invalidMessage =
    Object.keys(errors).length > 0
      ? 'Some details need correcting.'
      : undefined;

  return {
    editor: {
      closeForm,
      errorMessage: errors.root?.message ?? invalidMessage,
      id,
      isSubmitting,
      recordName: record && definition.getRecordName(record),
      resource,
      state,
      submitForm: () => {
        Keyboard.dismiss();
        void submit();
      },
    },
    form,
    record,
  };
}
