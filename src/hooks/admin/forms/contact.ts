import { z } from 'zod';

import type { Schemas } from '@/data/types';

import type { FormDefinition } from '../useResourceForm';
import { requireText } from './fields';

const schema = z
  .object({
    label: requireText("Enter the contact's name."),
    number: requireText('Enter the number to dial.'),
    scope: z.custom<Schemas['ContactScope']>(),
    service: z.custom<Schemas['ContactService']>(),
    state: z.string().trim(),
  })
  .refine(({ scope, state }) => scope === 'national' || state !== '', {
    error: 'Enter the state that this number serves.',
    path: ['state'],
  });

export const CONTACT_FORM: FormDefinition<
  'contacts',
  z.input<typeof schema>
> = {
  getRecordName: (contact) => contact.label,
  getValues: ({ label, number, scope, service, state }) => ({
    label,
    number,
    scope,
    service,
    state: state ?? '',
  }),
  resource: 'contacts',
  schema,
};
