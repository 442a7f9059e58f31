import { useState, type ReactElement } from 'react';

import { SelectField } from '@/components/organisms/SelectField';
import { ROLE_LABELS } from '@/data/labels/accounts';
import type { AdminRecord } from '@/data/services/admin';
import { useResourceList } from '@/hooks/admin/useResourceList';
import type { ValueProps } from '@/hooks/forms/useField';
import { joinDetails } from '@/utils/text';

interface AssigneeFieldProps extends ValueProps<string> {
  schedule: AdminRecord<'schedules'> | undefined;
}

export function AssigneeField({
  error,
  onChange,
  schedule,
  value,
}: AssigneeFieldProps): ReactElement {
  const { items, searchText, state } = useResourceList('users', {
    canPatrol: true,
  });
  // The chosen user leaves `items` when the search changes.
  const [chosenName, setChosenName] = useState<string>();
  const staleError =
    schedule?.assigneeId === value && !schedule.hasEligibleAssignee
      ? `${schedule.assigneeName} can no longer patrol. Choose someone else.`
      : undefined;
  return (
    <SelectField
      emptyHint="Add an officer or a supervisor first."
      error={error ?? staleError}
      label="Officer"
      onChange={(userId) => {
        setChosenName(items.find(({ id }) => id === userId)?.name);
        onChange(userId);
      }}
      options={items.map((user) => ({
        description: joinDetails(ROLE_LABELS[user.role], user.siteName),
        label: user.name,
        value: user.id,
      }))}
      remoteSearch={{
        errorMessage: items.length === 0 ? state.errorMessage : undefined,
        isLoading: Boolean(state.isLoading),
        onRetry: state.onRefresh,
        onSearch: searchText.setText,
      }}
      value={value}
      valueText={chosenName ?? schedule?.assigneeName}
    />
  );
}
