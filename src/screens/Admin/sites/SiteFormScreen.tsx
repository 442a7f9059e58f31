import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import { FormTextField } from '@/components/molecules/FormTextField';
import { PositionFields } from '@/components/organisms/admin/PositionFields';
import { QrCodeSection } from '@/components/organisms/admin/QrCodeSection';
import { ResourceFormScreen } from '@/components/organisms/admin/ResourceFormScreen';
import { StateField } from '@/components/organisms/admin/StateField';
import { MAX_NAME_LENGTH } from '@/hooks/admin/forms/fields';
import { SITE_FORM } from '@/hooks/admin/forms/site';
import { useResourceForm } from '@/hooks/admin/useResourceForm';
import { useField } from '@/hooks/forms/useField';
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
  const latField = useField(control, 'lat');
  const lngField = useField(control, 'lng');
  const stateField = useField(control, 'state');
  const timeZoneField = useField(control, 'timeZone');
  return (
    <ResourceFormScreen editor={editor}>
      <FormTextField
        autoCapitalize="words"
        control={control}
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        name="name"
      />
      <StateField {...stateField} />
      <TimeZoneField {...timeZoneField} />
      <PositionFields lat={latField} lng={lngField} />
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
