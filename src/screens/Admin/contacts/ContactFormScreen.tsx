import type { ReactElement } from 'react';

import { FormTextField } from '@/components/molecules/FormTextField';
import type { Option } from '@/components/molecules/option';
import { ResourceFormScreen } from '@/components/organisms/admin/ResourceFormScreen';
import { SegmentedField } from '@/components/organisms/admin/SegmentedField';
import { StateField } from '@/components/organisms/admin/StateField';
import { SERVICE_APPEARANCES } from '@/components/organisms/contacts/appearance';
import { SelectField } from '@/components/organisms/SelectField';
import { SERVICE_LABELS } from '@/data/labels/contacts';
import type { Schemas } from '@/data/types';
import { CONTACT_FORM } from '@/hooks/admin/forms/contact';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '@/hooks/admin/forms/fields';
import { useResourceForm } from '@/hooks/admin/useResourceForm';
import { useField } from '@/hooks/forms/useField';
import type { ScreenProps } from '@/navigation/types';

const SCOPE_OPTIONS: Option<Schemas['ContactScope']>[] = [
  { label: 'National', value: 'national' },
  { label: 'One state', value: 'state' },
];

const SERVICE_OPTIONS = (
  Object.keys(SERVICE_LABELS) as Schemas['ContactService'][]
).map((value) => ({
  icon: SERVICE_APPEARANCES[value].icon,
  label: SERVICE_LABELS[value],
  value,
}));

export function ContactFormScreen({
  route,
}: ScreenProps<'AdminContact'>): ReactElement {
  const { editor, form } = useResourceForm(CONTACT_FORM, route.params.id, {
    label: '',
    number: '',
    scope: 'national',
    service: 'all',
    state: '',
  });
  const { control } = form;
  const scopeField = useField(control, 'scope');
  const serviceField = useField(control, 'service');
  const stateField = useField(control, 'state');
  return (
    <ResourceFormScreen editor={editor}>
      <FormTextField
        autoCapitalize="words"
        control={control}
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        name="label"
      />
      <FormTextField
        control={control}
        hint="A short code such as 112, or a full number."
        inputMode="tel"
        label="Number"
        maxLength={MAX_PHONE_LENGTH}
        name="number"
      />
      <SelectField
        label="Service"
        options={SERVICE_OPTIONS}
        {...serviceField}
      />
      <SegmentedField label="Area" options={SCOPE_OPTIONS} {...scopeField} />
      {scopeField.value === 'state' && <StateField {...stateField} />}
    </ResourceFormScreen>
  );
}
