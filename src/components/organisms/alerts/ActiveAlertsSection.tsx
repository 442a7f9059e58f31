import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { useAppSelector } from '@/hooks/app/useStore';
import { useOpenDestination } from '@/hooks/navigation/useAppNavigation';
import { selectActiveAlerts } from '@/store/slices/liveAlerts';

import { OpenAlertCard } from './OpenAlertCard';
import { UnsentPanicBanner } from './UnsentPanicBanner';

const MAX_CARD_COUNT = 2;

export function ActiveAlertsSection(): ReactElement {
  const alerts = useAppSelector(selectActiveAlerts);
  const openDestination = useOpenDestination();
  return (
    <>
      <UnsentPanicBanner />
      {alerts.length > 0 && (
        <SectionLabel count={alerts.length} label="Open alerts" />
      )}
      {alerts.slice(0, MAX_CARD_COUNT).map((alert) => (
        <OpenAlertCard alert={alert} key={alert.id} />
      ))}
      {alerts.length > MAX_CARD_COUNT && (
        <Button
          label="See all open alerts"
          onPress={() => openDestination('Alerts')}
          size="small"
          variant="outline"
        />
      )}
    </>
  );
}
