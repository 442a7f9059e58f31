import Search from 'lucide-react-native/icons/search';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import type { IncidentDetail } from '@/data/services/incidents';
import type { IncidentActions } from '@/hooks/incidents/useIncidentActions';

/** The next step leads, with Escalate and Close below it. */
export function buildActionButtons(
  { allowedActions, assigneeId, status }: IncidentDetail,
  actions: IncidentActions,
  onAssign: () => void,
): { actions: ReactNode; leadAction: ReactNode } {
  const { pendingPath } = actions;
  let nextStep: ReactElement | null = null;
  if (allowedActions.includes('investigate')) {
    nextStep = (
      <Button
        icon={Search}
        isLoading={pendingPath === 'investigate'}
        label={
          status === 'escalated'
            ? 'Return to investigating'
            : 'Start investigation'
        }
        onPress={() => void actions.startInvestigation()}
      />
    );
  } else if (allowedActions.includes('assign') && assigneeId === null) {
    nextStep = (
      <Button
        icon={UserCheck}
        isLoading={pendingPath === 'assign'}
        label="Assign"
        onPress={onAssign}
      />
    );
  }
  const otherButtons = [
    allowedActions.includes('escalate') && (
      <Button
        isLoading={pendingPath === 'escalate'}
        key="escalate"
        label="Escalate"
        onPress={() => void actions.escalateIncident()}
        variant="outline"
      />
    ),
    allowedActions.includes('close') && (
      <Button
        isLoading={pendingPath === 'close'}
        key="close"
        label="Close"
        onPress={() => void actions.closeIncident()}
        variant={nextStep ? 'outline' : 'fill'}
      />
    ),
  ].filter(Boolean);
  return otherButtons.length > 0
    ? { actions: otherButtons, leadAction: nextStep }
    : { actions: nextStep, leadAction: null };
}
