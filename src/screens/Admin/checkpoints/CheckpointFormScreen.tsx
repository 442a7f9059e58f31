import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FormTextField } from '@/components/molecules/FormTextField';
import { bindField } from '@/components/organisms/admin/bindField';
import { PositionFields } from '@/components/organisms/admin/PositionFields';
import { QrCodeSection } from '@/components/organisms/admin/QrCodeSection';
import { ResourceFormScreen } from '@/components/organisms/admin/ResourceFormScreen';
import { SiteField } from '@/components/organisms/admin/SiteField';
import { CHECKPOINT_FORM } from '@/hooks/admin/forms/checkpoint';
import { MAX_NAME_LENGTH } from '@/hooks/admin/forms/fields';
import { useDefaultSiteId } from '@/hooks/admin/useDefaultSiteId';
import { useResourceForm } from '@/hooks/admin/useResourceForm';
import type { ScreenProps } from '@/navigation/types';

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
      {!record && (
        <Controller
          control={control}
          name="siteId"
          render={(field) => <SiteField {...bindField(field)} />}
        />
      )}
      <PositionFields control={control} />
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
