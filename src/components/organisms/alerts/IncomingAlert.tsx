import Check from 'lucide-react-native/icons/check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { HaloIcon } from '@/components/atoms/HaloIcon';
import { ActionRow } from '@/components/molecules/ActionRow';
import { Banner } from '@/components/molecules/Banner';
import { StatRow, type Stat } from '@/components/molecules/StatRow';
import { ROLE_LABELS } from '@/data/labels/accounts';
import {
  describeAlertAge,
  describeResponse,
  isLateAlert,
  needsVerification,
} from '@/data/labels/alerts';
import { useGetAlertQuery, type Alert } from '@/data/services/alerts';
import type { Coordinates } from '@/device/location';
import { useUser } from '@/hooks/account/useUser';
import { useAlertActions } from '@/hooks/alerts/useAlertActions';
import { useOwnPosition } from '@/hooks/alerts/useOwnPosition';
import { useNow } from '@/hooks/app/useNow';
import { useAppDispatch } from '@/hooks/app/useStore';
import { usePushScreen } from '@/hooks/navigation/usePushScreen';
import { dismissIncomingAlert } from '@/store/slices/liveAlerts';
import { formatDistance, getBearing, getPosition } from '@/utils/geography';
import { formatCount, joinDetails } from '@/utils/text';
import { formatTimer, getElapsedMs } from '@/utils/time';

import { ALERT_TYPE_APPEARANCES } from './appearance';
import { DuressWarning } from './DuressWarning';
import { FullScreenNotice } from './FullScreenNotice';
import { NoticeHeading } from './NoticeHeading';

interface IncomingAlertProps {
  alert: Alert;
  isEscalationRequest: boolean;
  /** How many more incoming alerts follow this one. */
  waitingCount: number;
}

function getStats(
  alert: Alert,
  origin: Coordinates | null,
  now: number,
): Stat[] {
  const stats = [
    {
      label: isLateAlert(alert) ? 'since received' : 'since raised',
      value: formatTimer(getElapsedMs(alert.receivedAt, now)),
    },
  ];
  const position = getPosition(alert);
  if (!position) {
    return [...stats, { label: 'no location sent', value: '–' }];
  }
  if (origin) {
    const { direction, distanceM } = getBearing(origin, position);
    stats.push({
      label: `${direction} of you`,
      value: formatDistance(distanceM),
    });
  }
  if (alert.accuracyM !== null) {
    stats.push({
      label: 'accuracy',
      value: `±${formatDistance(alert.accuracyM)}`,
    });
  }
  return stats;
}

export function IncomingAlert({
  alert,
  isEscalationRequest,
  waitingCount,
}: IncomingAlertProps): ReactElement {
  const dispatch = useAppDispatch();
  const pushScreen = usePushScreen();
  const user = useUser();
  const now = useNow(1000);
  const ownPosition = useOwnPosition();
  const { pendingAction, performAction } = useAlertActions();
  const [nearestResponder] = useGetAlertQuery(alert.id).data?.responders ?? [];
  const isDuress = alert.type === 'duress';
  const hasAcknowledged = alert.acks.some(({ userId }) => userId === user.id);

  const sentences = [
    needsVerification(alert) && 'Marked safe. Verify in person',
    isLateAlert(alert) && describeAlertAge(alert, now),
    nearestResponder?.userId === user.id &&
      nearestResponder.distanceM !== null &&
      'You are the nearest officer',
    describeResponse(alert),
    waitingCount > 0 && `${formatCount(waitingCount, 'more alert')} waiting`,
  ].filter(Boolean);

  function openDetail(): void {
    dispatch(dismissIncomingAlert(alert.id));
    pushScreen('AlertDetail', { alertId: alert.id });
  }

  async function acknowledgeAlert(): Promise<void> {
    if (await performAction({ action: 'acknowledge', alertId: alert.id })) {
      openDetail();
    }
  }

  return (
    <FullScreenNotice
      actions={
        <>
          {!hasAcknowledged && (
            <Button
              icon={Check}
              isLoading={pendingAction === 'acknowledge'}
              label="Acknowledge"
              onPress={() => void acknowledgeAlert()}
              size="large"
              variant="inverse"
            />
          )}
          <ActionRow>
            <Button
              label="View details"
              onPress={openDetail}
              variant="outline"
            />
          </ActionRow>
        </>
      }
      illustration={
        <HaloIcon
          {...ALERT_TYPE_APPEARANCES[alert.type]}
          isInverse={!isDuress}
          isPulsing={!isDuress}
        />
      }
      isUrgent={!isDuress}
      label="Incoming alert"
      onClose={openDetail}
    >
      <NoticeHeading
        category={isDuress ? 'DURESS' : 'PANIC ALERT'}
        subtitle={joinDetails(ROLE_LABELS[alert.raiserRole], alert.siteName)}
        title={alert.raiserName}
      />
      {isDuress && <DuressWarning />}
      {isEscalationRequest && (
        <Banner
          icon={Megaphone}
          message="An officer is asking you to escalate."
        />
      )}
      <StatRow stats={getStats(alert, ownPosition, now)} />
      <AppText color="textSecondary" isCentered>
        {sentences.join('. ')}.
      </AppText>
    </FullScreenNotice>
  );
}
