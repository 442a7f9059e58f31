import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FormTextField } from '@/components/molecules/FormTextField';
import { bindField } from '@/components/organisms/admin/bindField';
import { PositionFields } from '@/components/organisms/admin/PositionFields';
import { QrCodeSection } from '@/components/organisms/admin/QrCodeSection';
import { ResourceFormScreen } from '@/components/organisms/admin/ResourceFormScreen';
import { StateField } from '@/components/organisms/admin/StateField';
import { MAX_NAME_LENGTH } from '@/hooks/admin/forms/fields';
import { SITE_FORM } from '@/hooks/admin/forms/site';
import { useResourceForm } from '@/hooks/admin/useResourceForm';
import type { ScreenProps } from '@/navigation/types';

import { TimeZoneField } from './TimeZoneField';

export function SiteFormScreen({
  route,
}: ScreenProps<'AdminSite'>): ReactElement {
  const { editor, form, record } = useResourceForm(SITE_FORM, route.params.id, {
    lat: '',
    lng: '',
    name: '',
    state: '',
    timeZone: DateTime.local().zoneName,
  });
  const { control } = form;
  return (
    <ResourceFormScreen editor={editor}>
      <FormTextField
        autoCapitalize="words"
        control={control}
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        name="name"
      />
      <Controller
        control={control}
        name="state"
        render={(field) => <StateField {...bindField(field)} />}
      />
      <Controller
        control={control}
        name="timeZone"
        render={(field) => <TimeZoneField {...bindField(field)} />}
      />
      <PositionFields control={control} />
      {record && (
        <QrCodeSection
          label="Assembly point"
          recordKey={{ id: record.id, resource: 'sites' }}
          siteId={record.id}
          value={record.assemblyQrValue}
        />
      )}
    </ResourceFormScreen>
  );
}
