import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { Field } from '@/components/molecules/Field';
import { FormTextField } from '@/components/molecules/FormTextField';
import type { Option } from '@/components/molecules/option';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { bindField } from '@/components/organisms/admin/bindField';
import { ResourceFormScreen } from '@/components/organisms/admin/ResourceFormScreen';
import { SiteField } from '@/components/organisms/admin/SiteField';
import { SelectField } from '@/components/organisms/SelectField';
import type { Schemas } from '@/data/types';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '@/hooks/admin/forms/fields';
import { MAX_EMAIL_LENGTH, USER_FORM } from '@/hooks/admin/forms/user';
import { useDefaultSiteId } from '@/hooks/admin/useDefaultSiteId';
import { useOverview } from '@/hooks/admin/useOverview';
import { useResourceForm } from '@/hooks/admin/useResourceForm';
import type { ScreenProps } from '@/navigation/types';

import { ActiveField } from './ActiveField';
import { InitialPasswordField } from './InitialPasswordField';
import { ResetPasswordRow } from './ResetPasswordRow';
import { ROLE_OPTIONS } from './roleOptions';
import { SignOutRow } from './SignOutRow';

const METHOD_OPTIONS: Option<Schemas['SignInMethod']>[] = [
  { label: 'Single sign-on', value: 'sso' },
  { label: 'Password', value: 'password' },
];

export function UserFormScreen({
  route: { params },
}: ScreenProps<'AdminUser'>): ReactElement {
  const hasSso = useOverview().data?.hasSso ?? false;
  const siteId = useDefaultSiteId(params.siteId);
  const { editor, form, record } = useResourceForm(USER_FORM, params.id, {
    email: '',
    initialPassword: '',
    isActive: true,
    name: '',
    phone: '',
    role: 'staff',
    signInMethod: hasSso ? 'sso' : 'password',
    siteId,
  });
  const { control } = form;
  const [email, signInMethod] = useWatch({
    control,
    name: ['email', 'signInMethod'],
  });
  const isEmailNew = email !== record?.email;
  return (
    <ResourceFormScreen editor={editor}>
      <FormTextField
        autoCapitalize="words"
        autoComplete="off"
        control={control}
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        name="name"
      />
      <FormTextField
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        control={control}
        hint={
          isEmailNew
            ? 'They sign in with this, and get an invitation here.'
            : undefined
        }
        inputMode="email"
        label="Email"
        maxLength={MAX_EMAIL_LENGTH}
        name="email"
      />
      <FormTextField
        autoComplete="off"
        control={control}
        inputMode="tel"
        isOptional
        label="Phone"
        maxLength={MAX_PHONE_LENGTH}
        name="phone"
      />
      <Controller
        control={control}
        name="role"
        render={(field) => (
          <SelectField
            label="Role"
            options={ROLE_OPTIONS}
            {...bindField(field)}
          />
        )}
      />
      <Controller
        control={control}
        name="siteId"
        render={(field) => <SiteField isOptional {...bindField(field)} />}
      />
      {!record && hasSso && (
        <Field label="Signs in with">
          <Controller
            control={control}
            name="signInMethod"
            render={({ field }) => (
              <SegmentedControl
                label="Signs in with"
                onChange={field.onChange}
                options={METHOD_OPTIONS}
                value={field.value}
              />
            )}
          />
        </Field>
      )}
      {signInMethod === 'password' && (
        <Controller
          control={control}
          name="initialPassword"
          render={(field) => <InitialPasswordField {...bindField(field)} />}
        />
      )}
      {record && (
        <>
          <SectionLabel label="Access" />
          <RowGroup>
            <Controller
              control={control}
              name="isActive"
              render={(field) => <ActiveField {...bindField(field)} />}
            />
            {record.allowedActions.includes('reset_password') && (
              <ResetPasswordRow user={record} />
            )}
            {record.allowedActions.includes('sign_out') && (
              <SignOutRow user={record} />
            )}
          </RowGroup>
        </>
      )}
    </ResourceFormScreen>
  );
}
