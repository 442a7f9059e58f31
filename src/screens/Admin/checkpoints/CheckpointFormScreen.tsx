import type { ReactElement } from 'react';

import { FormTextField } from '@/components/molecules/FormTextField';
import { PositionFields } from '@/components/organisms/admin/PositionFields';
import { QrCodeSection } from '@/components/organisms/admin/QrCodeSection';
import { ResourceFormScreen } from '@/components/organisms/admin/ResourceFormScreen';
import { SiteField } from '@/components/organisms/SiteField';
import { CHECKPOINT_FORM } from '@/hooks/admin/forms/checkpoint';
import { MAX_NAME_LENGTH } from '@/hooks/admin/forms/fields';
import { useResourceForm } from '@/hooks/admin/useResourceForm';
import { useAppSelector } from '@/hooks/app/useStore';
import { useDefaultSiteId } from '@/hooks/forms/useDefaultSiteId';
import { useField } from '@/hooks/forms/useField';
import type { ScreenProps } from '@/navigation/types';
import { selectSites } from '@/store/selectors';

export function CheckpointFormScreen({
  route: { params },
}: ScreenProps<'AdminCheckpoint'>): ReactElement {
  const siteId = useDefaultSiteId(params.siteId);
  const { editor, form, record } = useResourceForm(CHECKPOINT_FORM, params.id, {
    label: '',
    lat: '',
    lng: '',
    siteId,
  });
  const { control } = form;
  const latField = useField(control, 'lat');
  const lngField = useField(control, 'lng');
  const siteIdField = useField(control, 'siteId');
  const site = useAppSelector(selectSites).find(
    ({ id }) => id === siteIdField.value,
  );
  return (
    <ResourceFormScreen editor={editor}>
      <FormTextField
        control={control}
        hint={
          record
            ? `At ${record.siteName}`
            : 'What officers call the place, such as North gate.'
        }
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        name="label"
      />
      {!record && <SiteField {...siteIdField} />}
      <PositionFields lat={latField} lng={lngField} site={site} />
      {record && (
        <QrCodeSection
          label="QR code"
          recordKey={{ id: record.id, resource: 'checkpoints' }}
          siteId={record.siteId}
          value={record.qrValue}
        />
      )}
    </ResourceFormScreen>
  );
}
