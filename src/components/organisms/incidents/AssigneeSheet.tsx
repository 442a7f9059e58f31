import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/organisms/OptionSheet';
import { ROLE_LABELS } from '@/data/labels/accounts';
import type { Incident } from '@/data/services/incidents';
import { useAssigneeSearch } from '@/hooks/incidents/useAssigneeSearch';
import { joinDetails } from '@/utils/text';

interface AssigneeSheetProps {
  incident: Incident;
  onAssign: (assigneeId: string) => void;
  onClose: () => void;
}

/** Mount it to open it, so that the list is fetched each time. */
export function AssigneeSheet({
  incident,
  onAssign,
  onClose,
}: AssigneeSheetProps): ReactElement {
  const { assignees, ...remoteSearch } = useAssigneeSearch(incident.id);
  // An escalated incident can be handed back to the same person.
  const currentId =
    incident.status === 'escalated' ? null : incident.assigneeId;
  return (
    <OptionSheet
      isOpen
      label="Assign to"
      onChange={(assigneeId) => {
        if (assigneeId !== currentId) {
          onAssign(assigneeId);
        }
      }}
      onClose={onClose}
      options={assignees.map(({ id, isOnShift, name, role, siteName }) => ({
        description: joinDetails(
          ROLE_LABELS[role],
          siteName,
          isOnShift && 'On shift',
        ),
        label: name,
        value: id,
      }))}
      remoteSearch={remoteSearch}
      value={currentId}
    />
  );
}
