import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useChangePasswordMutation } from '@/data/services/accounts';
import { setServerErrors } from '@/hooks/forms/setServerErrors';
import {
  isPasswordValid,
  PASSWORD_POLICY_MESSAGE,
} from '@/utils/passwordPolicy';

import { useUser } from './useUser';

const forcedChangeSchema = z
  .object({
    currentPassword: z.string(),
    newPassword: z.string().refine(isPasswordValid, PASSWORD_POLICY_MESSAGE),
    repeatedPassword: z.string(),
  })
  .refine((values) => values.repeatedPassword === values.newPassword, {
    error: "The two passwords don't match.",
    path: ['repeatedPassword'],
  });

const voluntaryChangeSchema = forcedChangeSchema.refine(
  (values) => values.currentPassword !== '',
  { error: 'Enter your current password.', path: ['currentPassword'] },
);

interface PasswordChange {
  form: UseFormReturn<z.infer<typeof forcedChangeSchema>>;
  isForced: boolean;
  submitForm: () => void;
}

export function useChangePassword(
  onChanged: (wasForced: boolean) => void,
): PasswordChange {
  const isForced = useUser().mustChangePassword;
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    defaultValues: {
      currentPassword: '',
      newPassword: '',
      repeatedPassword: '',
    },
    resolver: zodResolver(
      isForced ? forcedChangeSchema : voluntaryChangeSchema,
    ),
  });

  const submit = form.handleSubmit(async ({ currentPassword, newPassword }) => {
    const request = changePassword(
      isForced ? { newPassword } : { currentPassword, newPassword },
    );
    try {
      await request.unwrap();
      onChanged(isForced);
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  return { form, isForced, submitForm: () => void submit() };
}
