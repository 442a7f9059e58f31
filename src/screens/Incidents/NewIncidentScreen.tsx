import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';

import { QueryFallback } from '@/components/molecules/QueryFallback';
import { Screen } from '@/components/templates/Screen';
import { useGetAlertQuery } from '@/data/services/alerts';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import type { ScreenProps } from '@/navigation/types';
import { selectIncidentDraft } from '@/store/slices/incidentDraft';

import { IncidentForm } from './IncidentForm';

function DraftLoader({ alertId }: { alertId: string | null }): ReactElement {
  const { store } = useRuntime();
  // A stored draft already holds what it took from its alert.
  const [prefillAlertId] = useState(() =>
    selectIncidentDraft(store.getState(), alertId) ? null : alertId,
  );
  const { data: alert, state } = useCachedQuery(
    useGetAlertQuery(prefillAlertId ?? skipToken),
  );
  return prefillAlertId && !alert ? (
    <Screen title="New incident">
      <QueryFallback state={state} />
    </Screen>
  ) : (
    <IncidentForm alert={alert} alertId={alertId} />
  );
}

export function NewIncidentScreen({
  route,
}: ScreenProps<'NewIncident'>): ReactElement {
  const alertId = route.params?.alertId ?? null;
  return <DraftLoader alertId={alertId} key={alertId} />;
}
