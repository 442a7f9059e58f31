import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { NotAllowedState } from '@/components/molecules/NotAllowedState';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { StaleBanner } from '@/components/molecules/StaleBanner';
import { getStatusBadge } from '@/components/organisms/incidents/appearance';
import { AssigneeSheet } from '@/components/organisms/incidents/AssigneeSheet';
import { EvidenceSection } from '@/components/organisms/incidents/EvidenceSection';
import { IncidentSummary } from '@/components/organisms/incidents/IncidentSummary';
import { IncidentTimeline } from '@/components/organisms/incidents/IncidentTimeline';
import { NoteSheet } from '@/components/organisms/incidents/NoteSheet';
import { NotesSection } from '@/components/organisms/incidents/NotesSection';
import { QueuedReportBanner } from '@/components/organisms/incidents/QueuedReportBanner';
import { WitnessRow } from '@/components/organisms/incidents/WitnessRow';
import { WitnessSection } from '@/components/organisms/incidents/WitnessSection';
import { Screen } from '@/components/templates/Screen';
import { useChangeIncidentMutation } from '@/data/services/incidents';
import { useIncidentActions } from '@/hooks/incidents/useIncidentActions';
import { useIncidentRecord } from '@/hooks/incidents/useIncidentRecord';
import type { ScreenProps } from '@/navigation/types';

import { buildActionButtons } from './buildActionButtons';

interface OpenSheet {
  closeRefusal?: string;
  name: 'assignee' | 'note';
}

function IncidentView({ incidentId }: { incidentId: string }): ReactElement {
  const { incident, outboxItem, state } = useIncidentRecord(incidentId);
  const [changeIncident] = useChangeIncidentMutation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const actions = useIncidentActions(incidentId, (closeRefusal) =>
    setSheet({ closeRefusal, name: 'note' }),
  );
  if (!incident) {
    return (
      <Screen title="Incident">
        {state.isForbidden ? (
          <NotAllowedState message="You can't open this incident. It may have been reassigned." />
        ) : (
          <QueryFallback state={state} />
        )}
      </Screen>
    );
  }

  const { allowedActions } = incident;
  const openAssigneeSheet = (): void => setSheet({ name: 'assignee' });
  const closeSheet = (): void => setSheet(null);
  return (
    <Screen
      {...buildActionButtons(incident, actions, openAssigneeSheet)}
      headerRight={<Badge {...getStatusBadge(incident.status, outboxItem)} />}
      isRefreshing={state.isRefreshing}
      onRefresh={state.onRefresh}
      title="Incident"
    >
      {outboxItem && <QueuedReportBanner item={outboxItem} />}
      {state.staleSince !== undefined && (
        <StaleBanner isOffline={state.isOffline} updatedAt={state.staleSince} />
      )}
      <IncidentSummary
        incident={incident}
        onAssign={
          allowedActions.includes('assign') ? openAssigneeSheet : undefined
        }
      />
      <EvidenceSection incident={incident} />
      <WitnessSection
        canAdd={allowedActions.includes('add_witness')}
        onAdd={(data) =>
          changeIncident({ data, incidentId, path: 'witnesses' }).unwrap()
        }
      >
        {incident.witnesses.map((witness) => (
          <WitnessRow
            isConfirming={
              actions.pendingPath === `witnesses/${witness.id}/confirm`
            }
            key={witness.id}
            onConfirm={
              allowedActions.includes('confirm_witness')
                ? () => void actions.confirmWitness(witness)
                : undefined
            }
            witness={witness}
          />
        ))}
      </WitnessSection>
      <NotesSection
        incident={incident}
        onAdd={() => setSheet({ name: 'note' })}
      />
      <SectionLabel label="Timeline" />
      <IncidentTimeline incident={incident} />
      <NoteSheet
        closeRefusal={sheet?.closeRefusal}
        incidentId={incidentId}
        isOpen={sheet?.name === 'note'}
        onClose={closeSheet}
        onSaved={() => {
          closeSheet();
          if (sheet?.closeRefusal !== undefined) {
            void actions.retryClose();
          }
        }}
      />
      {sheet?.name === 'assignee' && (
        <AssigneeSheet
          incident={incident}
          onAssign={(assigneeId) => void actions.assignIncident(assigneeId)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function IncidentDetailScreen({
  route,
}: ScreenProps<'IncidentDetail'>): ReactElement {
  const { incidentId } = route.params;
  // A notification can change the id in place. Unsaved text must not move to another incident.
  return <IncidentView incidentId={incidentId} key={incidentId} />;
}
