import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { ListRow } from '@/components/molecules/ListRow';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowGroup } from '@/components/molecules/RowGroup';
import { StaleBanner } from '@/components/molecules/StaleBanner';
import { QrSheetRow } from '@/components/organisms/admin/QrSheetRow';
import { SupervisorWarning } from '@/components/organisms/admin/SupervisorWarning';
import { Screen } from '@/components/templates/Screen';
import { RESOURCE_NAMES, RESOURCES } from '@/hooks/admin/resources';
import { useOverview } from '@/hooks/admin/useOverview';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { formatCount } from '@/utils/text';

import { TimeoutRow } from './TimeoutRow';

export function AdminScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { data: overview, state } = useOverview();
  if (!overview) {
    return (
      <Screen title="Admin">
        <QueryFallback state={state} />
      </Screen>
    );
  }
  return (
    <Screen
      isRefreshing={state.isRefreshing}
      onRefresh={state.onRefresh}
      title="Admin"
    >
      {state.staleSince !== undefined && (
        <StaleBanner isOffline={state.isOffline} updatedAt={state.staleSince} />
      )}
      <SupervisorWarning overview={overview} />
      <RowGroup>
        {RESOURCE_NAMES.map((name) => {
          const { countField, icon, listRoute, noun, title } = RESOURCES[name];
          const count = overview[countField];
          return (
            <ListRow
              icon={icon}
              key={name}
              onPress={() => navigation.navigate(listRoute, {})}
              subtitle={count === 0 ? 'None yet' : formatCount(count, noun)}
              title={title}
            />
          );
        })}
      </RowGroup>
      <SectionLabel label="Organisation" />
      <RowGroup>
        <TimeoutRow seconds={overview.acknowledgementTimeoutSeconds} />
        {overview.siteCount > 0 && <QrSheetRow />}
        <ListRow
          icon={ScrollText}
          onPress={() => navigation.navigate('AuditLog', {})}
          subtitle="Admin changes and sign-ins"
          title="Audit log"
        />
      </RowGroup>
    </Screen>
  );
}
