import { z } from 'zod';

import type { Schemas } from '@/data/types';
import {
  isPasswordValid,
  PASSWORD_POLICY_MESSAGE,
} from '@/utils/passwordPolicy';

import type { FormDefinition } from '../useResourceForm';
import { requireText } from './fields';

export const MAX_EMAIL_LENGTH = 254;

const schema = z
  .object({
    email: requireText('Enter their email.'),
    initialPassword: z.string(),
    isActive: z.boolean(),
    name: requireText('Enter their name.'),
    phone: z.string().trim(),
    role: z.custom<Schemas['Role']>(),
    // Null for an existing user, whose password only a reset changes.
    signInMethod: z.custom<Schemas['SignInMethod'] | null>(),
    siteId: z.string(),
  })
  .refine(
    ({ initialPassword, signInMethod }) =>
      signInMethod !== 'password' || isPasswordValid(initialPassword),
    { error: PASSWORD_POLICY_MESSAGE, path: ['initialPassword'] },
  )
  .transform(({ initialPassword, signInMethod, siteId, ...profile }) => ({
    ...profile,
    ...(signInMethod === 'password' && { initialPassword }),
    siteId: siteId || null,
  }));

export const USER_FORM: FormDefinition<'users', z.input<typeof schema>> = {
  getRecordName: (user) => user.name,
  getValues: ({ email, isActive, name, phone, role, siteId }) => ({
    email,
    initialPassword: '',
    isActive,
    name,
    phone,
    role,
    signInMethod: null,
    siteId: siteId ?? '',
  }),
  resource: 'users',
  schema,
};
