import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { useToast } from '@/components/overlays/useToast';
import { useCreateVisitorMutation } from '@/data/services/visitors';
import { useUser } from '@/hooks/account/useUser';
import { setServerErrors } from '@/hooks/forms/setServerErrors';
import { useDefaultSiteId } from '@/hooks/forms/useDefaultSiteId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

export const MAX_LENGTHS = { host: 120, name: 120, phone: 32, purpose: 200 };

/** The server checks the phone number's format and the time's range. */
const visitorSchema = z.object({
  expectedAt: z.string(),
  host: z.string().trim().min(1, "Enter who they're visiting."),
  name: z.string().trim().min(1, "Enter the visitor's name."),
  phone: z.string().trim(),
  purpose: z.string().trim().min(1, 'Enter the purpose of the visit.'),
  siteId: z.string().min(1, 'Choose a site.'),
});

interface VisitorForm {
  form: UseFormReturn<z.infer<typeof visitorSchema>>;
  submitForm: () => void;
}

function getNextHour(): string {
  return DateTime.now().plus({ hours: 1 }).startOf('hour').toUTC().toISO();
}

export function useVisitorForm(
  isWalkIn: boolean,
  siteId: string | undefined,
): VisitorForm {
  const user = useUser();
  const navigation = useAppNavigation();
  const displayToast = useToast();
  const [createVisitor] = useCreateVisitorMutation();
  const defaultSiteId = useDefaultSiteId(siteId ?? user.currentSiteId);
  // One id per form, so that a retry after a lost response adds no second visitor.
  const [id] = useState(() => createUuid());
  const form = useForm({
    defaultValues: {
      expectedAt: getNextHour(),
      host: isWalkIn ? '' : user.name,
      name: '',
      phone: '',
      purpose: '',
      siteId: defaultSiteId,
    },
    resolver: zodResolver(visitorSchema),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async ({ expectedAt, ...details }) => {
    try {
      const visitor = await createVisitor({
        ...details,
        id,
        ...(!isWalkIn && { expectedAt }),
      }).unwrap();
      allowLeaving();
      displayToast({
        message: isWalkIn ? 'Visitor checked in' : 'Visit requested',
      });
      navigation.dispatch(
        StackActions.replace('VisitorDetail', {
          summary: visitor,
          visitorId: id,
        }),
      );
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  function submitForm(): void {
    Keyboard.dismiss();
    void submit();
  }

  return { form, submitForm };
}
