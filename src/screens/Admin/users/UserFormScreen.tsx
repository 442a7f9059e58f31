import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { FormTextField } from '@/components/molecules/FormTextField';
import type { Option } from '@/components/molecules/option';
import { RowGroup } from '@/components/molecules/RowGroup';
import { ResourceFormScreen } from '@/components/organisms/admin/ResourceFormScreen';
import { SegmentedField } from '@/components/organisms/admin/SegmentedField';
import { SelectField } from '@/components/organisms/SelectField';
import { SiteField } from '@/components/organisms/SiteField';
import type { Schemas } from '@/data/types';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '@/hooks/admin/forms/fields';
import { MAX_EMAIL_LENGTH, USER_FORM } from '@/hooks/admin/forms/user';
import { useOverview } from '@/hooks/admin/useOverview';
import { useResourceForm } from '@/hooks/admin/useResourceForm';
import { useDefaultSiteId } from '@/hooks/forms/useDefaultSiteId';
import { useField } from '@/hooks/forms/useField';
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
  const initialPasswordField = useField(control, 'initialPassword');
  const isActiveField = useField(control, 'isActive');
  const roleField = useField(control, 'role');
  const signInMethodField = useField(control, 'signInMethod');
  const siteIdField = useField(control, 'siteId');
  const isEmailNew = useWatch({ control, name: 'email' }) !== record?.email;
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
      <SelectField label="Role" options={ROLE_OPTIONS} {...roleField} />
      <SiteField isOptional {...siteIdField} />
      {!record && hasSso && (
        <SegmentedField
          label="Signs in with"
          options={METHOD_OPTIONS}
          {...signInMethodField}
        />
      )}
      {signInMethodField.value === 'password' && (
        <InitialPasswordField {...initialPasswordField} />
      )}
      {record && (
        <>
          <SectionLabel label="Access" />
          <RowGroup>
            <ActiveField {...isActiveField} />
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
