import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { StaleBanner } from '@/components/molecules/StaleBanner';
import { AlertTimeline } from '@/components/organisms/alerts/AlertTimeline';
import { HelpCalls } from '@/components/organisms/alerts/HelpCalls';
import { OwnAlertStatus } from '@/components/organisms/alerts/OwnAlertStatus';
import { Screen } from '@/components/templates/Screen';
import { useOwnAlert } from '@/hooks/alerts/useOwnAlert';
import { useDevice } from '@/hooks/app/useRuntime';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { ScreenProps } from '@/navigation/types';

export function OwnAlertScreen({
  route,
}: ScreenProps<'OwnAlert'>): ReactElement {
  const navigation = useAppNavigation();
  const { platform } = useDevice().config;
  const ownAlert = useOwnAlert(route.params.alertId);
  const { detail, isClosed, isKnown, state, unsentMarkSafe, unsentRaise } =
    ownAlert;
  const isDelayed = ((unsentRaise ?? unsentMarkSafe)?.attemptCount ?? 0) > 0;

  if (!isKnown) {
    return (
      <Screen title="Your alert">
        <QueryFallback state={state} />
      </Screen>
    );
  }
  return (
    <Screen
      actions={
        isClosed ? (
          <Button
            label="Done"
            onPress={() => navigation.goBack()}
            variant="outline"
          />
        ) : (
          <Button
            icon={ShieldCheck}
            label="I'm safe"
            onPress={() => void ownAlert.markSafe()}
            tone="success"
          />
        )
      }
      title="Your alert"
    >
      {state.staleSince !== undefined && (
        <StaleBanner isOffline={state.isOffline} updatedAt={state.staleSince} />
      )}
      <OwnAlertStatus ownAlert={ownAlert} />
      {detail && <AlertTimeline alert={detail} isOwn />}
      {!isClosed && <HelpCalls responders={detail?.responders ?? []} />}
      {isDelayed && (
        <Button
          icon={RefreshCw}
          label="Try again now"
          onPress={ownAlert.retryNow}
          variant="outline"
        />
      )}
      {isDelayed && platform === 'ios' && (
        <Banner
          icon={Smartphone}
          message="Keep Watchpost open. An iPhone can't send this while it is locked or showing another app."
        />
      )}
    </Screen>
  );
}
