import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { FormTextField } from '@/components/molecules/FormTextField';
import { ResourceFormScreen } from '@/components/organisms/admin/ResourceFormScreen';
import { DateTimeField } from '@/components/organisms/DateTimeField';
import { SiteField } from '@/components/organisms/SiteField';
import { WEEKDAYS } from '@/data/labels/admin';
import { MAX_NAME_LENGTH } from '@/hooks/admin/forms/fields';
import { SCHEDULE_FORM } from '@/hooks/admin/forms/schedule';
import { useResourceForm } from '@/hooks/admin/useResourceForm';
import { useDefaultSiteId } from '@/hooks/forms/useDefaultSiteId';
import { useField } from '@/hooks/forms/useField';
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
  const assigneeIdField = useField(control, 'assigneeId');
  const checkpointIdsField = useField(control, 'checkpointIds');
  const siteIdField = useField(control, 'siteId');
  const startTimeField = useField(control, 'startTime');
  const weekdaysField = useField(control, 'weekdays');
  const siteId = siteIdField.value;

  function changeSite(newSiteId: string): void {
    if (newSiteId !== siteId) {
      siteIdField.onChange(newSiteId);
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
      <SiteField {...siteIdField} onChange={changeSite} />
      {siteId !== '' && (
        <CheckpointsField siteId={siteId} {...checkpointIdsField} />
      )}
      <AssigneeField schedule={record} {...assigneeIdField} />
      <SectionLabel label="When" />
      <DateTimeField
        hint="In the site's time zone."
        label="Start time"
        mode="time"
        {...startTimeField}
      />
      <WeekdaysField {...weekdaysField} />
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
