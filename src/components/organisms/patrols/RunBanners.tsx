import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import { StaleBanner } from '@/components/molecules/StaleBanner';
import type { ListState } from '@/components/templates/ListScreen';
import type { LocalRun } from '@/data/patrolRuns';
import { useUser } from '@/hooks/account/useUser';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

interface RunBannersProps {
  run: LocalRun;
  state: ListState;
}

/** What has not reached the server, or how old the server's copy is. */
export function RunBanners({ run, state }: RunBannersProps): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  const isRecording =
    run.officerId === user.id &&
    (run.allowedActions.length > 0 || run.unsentCount > 0);
  return (
    <>
      {run.refusedCount > 0 && (
        <Banner
          actionLabel="See why"
          icon={TriangleAlert}
          message="Part of this patrol wasn't accepted."
          onPress={() => navigation.navigate('Outbox')}
          tone="danger"
        />
      )}
      {isRecording && state.isOffline && (
        <Banner
          icon={CloudOff}
          message="You're offline. This patrol is kept on your phone and sends later."
        />
      )}
      {!isRecording && state.staleSince !== undefined && (
        <StaleBanner isOffline={state.isOffline} updatedAt={state.staleSince} />
      )}
    </>
  );
}
