import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { NotAllowedState } from '@/components/molecules/NotAllowedState';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { StaleBanner } from '@/components/molecules/StaleBanner';
import { ActionsBlockedBanner } from '@/components/organisms/visitors/ActionsBlockedBanner';
import { getVisitorBadge } from '@/components/organisms/visitors/appearance';
import { RejectSheet } from '@/components/organisms/visitors/RejectSheet';
import { renderActionButtons } from '@/components/organisms/visitors/renderActionButtons';
import { VisitorSummary } from '@/components/organisms/visitors/VisitorSummary';
import { VisitorTimeline } from '@/components/organisms/visitors/VisitorTimeline';
import { Screen } from '@/components/templates/Screen';
import { useGetVisitorQuery } from '@/data/services/visitors';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import { useVisitorActions } from '@/hooks/visitors/useVisitorActions';
import type { ScreenProps } from '@/navigation/types';
import { getElapsedMs } from '@/utils/time';

export function VisitorDetailScreen({
  route,
}: ScreenProps<'VisitorDetail'>): ReactElement {
  const { summary, visitorId } = route.params;
  const { data, state } = useCachedQuery(useGetVisitorQuery(visitorId));
  const actions = useVisitorActions();
  // The cached detail can predate the list row that opened this screen.
  const isOutdated =
    data && summary && getElapsedMs(data.actedAt, summary.actedAt) > 0;
  const detail = isOutdated ? undefined : data;
  const visitor = detail ?? summary;
  const buttons = visitor ? renderActionButtons({ actions, visitor }) : [];
  const hasButtons = buttons.length > 0;

  if (state.isForbidden) {
    return (
      <Screen title="Visitor">
        <NotAllowedState message="Only the security team and the person who asked for this visit can see it." />
      </Screen>
    );
  }
  return (
    <Screen
      actions={hasButtons && buttons}
      headerRight={visitor && <Badge {...getVisitorBadge(visitor)} />}
      isRefreshing={state.isRefreshing}
      onRefresh={state.onRefresh}
      title="Visitor"
    >
      {detail && state.staleSince !== undefined && (
        <StaleBanner isOffline={state.isOffline} updatedAt={state.staleSince} />
      )}
      {actions.isOffline && hasButtons && <ActionsBlockedBanner />}
      {visitor && <VisitorSummary visitor={visitor} />}
      {detail ? (
        <>
          <SectionLabel label="Timeline" />
          <VisitorTimeline visitor={detail} />
        </>
      ) : (
        !(visitor && state.isOffline) && <QueryFallback state={state} />
      )}
      <RejectSheet actions={actions} />
    </Screen>
  );
}
