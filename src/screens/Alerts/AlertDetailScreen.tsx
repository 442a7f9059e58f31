import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { StaleBanner } from '@/components/molecules/StaleBanner';
import { AlertFollowUps } from '@/components/organisms/alerts/AlertFollowUps';
import { AlertSummaryCard } from '@/components/organisms/alerts/AlertSummaryCard';
import { AlertTimeline } from '@/components/organisms/alerts/AlertTimeline';
import { getStatusBadge } from '@/components/organisms/alerts/appearance';
import { EscalateSheet } from '@/components/organisms/alerts/EscalateSheet';
import { ResolveSheet } from '@/components/organisms/alerts/ResolveSheet';
import { ResponderMap } from '@/components/organisms/alerts/ResponderMap';
import { Screen } from '@/components/templates/Screen';
import type { AlertDetail } from '@/data/services/alerts';
import { useAlertActions } from '@/hooks/alerts/useAlertActions';
import { useAlertRecord } from '@/hooks/alerts/useAlertRecord';
import type { ScreenProps } from '@/navigation/types';

export function AlertDetailScreen({
  route,
}: ScreenProps<'AlertDetail'>): ReactElement {
  const { alertId } = route.params;
  const { alert, detail, state } = useAlertRecord(alertId);
  const { pendingAction, performAction } = useAlertActions();
  const [openSheet, setOpenSheet] = useState<'escalate' | 'resolve' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const isAllowed = (action: AlertDetail['allowedActions'][number]): boolean =>
    detail?.allowedActions.includes(action) ?? false;
  const secondaryVariant = isAllowed('acknowledge') ? 'outline' : 'fill';

  const acknowledgeButton = isAllowed('acknowledge') && (
    <Button
      icon={Check}
      isLoading={pendingAction === 'acknowledge'}
      label="Acknowledge"
      onPress={() => void performAction({ action: 'acknowledge', alertId })}
    />
  );
  const otherActions = [
    isAllowed('request_escalation') && (
      <Button
        isLoading={pendingAction === 'request-escalation'}
        key="requestEscalation"
        label="Request escalation"
        onPress={() =>
          void performAction({ action: 'request-escalation', alertId })
        }
        variant="outline"
      />
    ),
    isAllowed('escalate') && (
      <Button
        key="escalate"
        label="Escalate"
        onPress={() => setOpenSheet('escalate')}
        variant={secondaryVariant}
      />
    ),
    isAllowed('resolve') && (
      <Button
        key="resolve"
        label="Resolve"
        onPress={() => setOpenSheet('resolve')}
        variant={isAllowed('escalate') ? 'outline' : secondaryVariant}
      />
    ),
  ].filter(Boolean);
  const hasOtherActions = otherActions.length > 0;

  return (
    <Screen
      actions={hasOtherActions ? otherActions : acknowledgeButton}
      headerRight={alert && <Badge {...getStatusBadge(alert)} />}
      isRefreshing={state.isRefreshing}
      leadAction={hasOtherActions && acknowledgeButton}
      onRefresh={state.onRefresh}
      title="Alert"
    >
      {state.staleSince !== undefined && (
        <StaleBanner isOffline={state.isOffline} updatedAt={state.staleSince} />
      )}
      {alert && (
        <>
          <AlertSummaryCard alert={alert} detail={detail} />
          <ResponderMap alert={alert} responders={detail?.responders ?? []} />
        </>
      )}
      {detail ? (
        <>
          <AlertFollowUps alert={detail} />
          <SectionLabel label="Timeline" />
          <AlertTimeline alert={detail} />
          <EscalateSheet
            alert={detail}
            isOpen={openSheet === 'escalate'}
            onClose={closeSheet}
          />
          <ResolveSheet
            alert={detail}
            isOpen={openSheet === 'resolve'}
            onClose={closeSheet}
          />
        </>
      ) : (
        <QueryFallback state={state} />
      )}
    </Screen>
  );
}
