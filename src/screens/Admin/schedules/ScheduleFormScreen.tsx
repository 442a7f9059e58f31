import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { FormTextField } from '@/components/molecules/FormTextField';
import { bindField } from '@/components/organisms/admin/bindField';
import { ResourceFormScreen } from '@/components/organisms/admin/ResourceFormScreen';
import { SiteField } from '@/components/organisms/admin/SiteField';
import { DateTimeField } from '@/components/organisms/DateTimeField';
import { WEEKDAYS } from '@/data/labels/admin';
import { MAX_NAME_LENGTH } from '@/hooks/admin/forms/fields';
import { SCHEDULE_FORM } from '@/hooks/admin/forms/schedule';
import { useDefaultSiteId } from '@/hooks/admin/useDefaultSiteId';
import { useResourceForm } from '@/hooks/admin/useResourceForm';
import type { ScreenProps } from '@/navigation/types';

import { AssigneeField } from './AssigneeField';
import { CheckpointsField } from './CheckpointsField';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleFormScreen({
  route: { params },
}: ScreenProps<'AdminSchedule'>): ReactElement {
  const defaultSiteId = useDefaultSiteId(params.siteId);
  const { editor, form, record } = useResourceForm(SCHEDULE_FORM, params.id, {
    assigneeId: '',
    checkpointIds: [],
    name: '',
    siteId: defaultSiteId,
    startTime: '',
    weekdays: WEEKDAYS,
    windowMin: '30',
  });
  const { control } = form;
  const siteId = useWatch({ control, name: 'siteId' });

  function changeSite(newSiteId: string): void {
    if (newSiteId !== siteId) {
      const options = { shouldDirty: true, shouldValidate: true };
      form.setValue('siteId', newSiteId, options);
      form.setValue('checkpointIds', [], { shouldDirty: true });
    }
  }

  return (
    <ResourceFormScreen editor={editor}>
      <FormTextField
        control={control}
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        name="name"
      />
      <Controller
        control={control}
        name="siteId"
        render={(field) => (
          <SiteField {...bindField(field)} onChange={changeSite} />
        )}
      />
      {siteId !== '' && (
        <Controller
          control={control}
          name="checkpointIds"
          render={(field) => (
            <CheckpointsField siteId={siteId} {...bindField(field)} />
          )}
        />
      )}
      <Controller
        control={control}
        name="assigneeId"
        render={(field) => (
          <AssigneeField schedule={record} {...bindField(field)} />
        )}
      />
      <SectionLabel label="When" />
      <Controller
        control={control}
        name="startTime"
        render={(field) => (
          <DateTimeField
            hint="In the site's time zone."
            label="Start time"
            mode="time"
            {...bindField(field)}
          />
        )}
      />
      <Controller
        control={control}
        name="weekdays"
        render={(field) => <WeekdaysField {...bindField(field)} />}
      />
      <FormTextField
        control={control}
        hint="A patrol that hasn't started by then is missed."
        inputMode="numeric"
        label="Minutes allowed to start"
        maxLength={3}
        name="windowMin"
      />
    </ResourceFormScreen>
  );
}
