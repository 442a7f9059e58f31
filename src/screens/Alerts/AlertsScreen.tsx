import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { GroupedRow } from '@/components/molecules/GroupedRow';
import { ClosedAlertRow } from '@/components/organisms/alerts/ClosedAlertRow';
import { OpenAlertCard } from '@/components/organisms/alerts/OpenAlertCard';
import { UnsentPanicBanner } from '@/components/organisms/alerts/UnsentPanicBanner';
import { SiteFilter } from '@/components/organisms/SiteFilter';
import { ListScreen } from '@/components/templates/ListScreen';
import { useAlertList, type AlertListItem } from '@/hooks/alerts/useAlertList';
import { useNow } from '@/hooks/app/useNow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { ScreenProps } from '@/navigation/types';

export function AlertsScreen({ route }: ScreenProps<'Alerts'>): ReactElement {
  const navigation = useAppNavigation();
  const siteId = route.params?.siteId;
  const { items, state } = useAlertList(siteId);
  const now = useNow();

  function renderItem({ item }: { item: AlertListItem }): ReactElement {
    if (item.type === 'closed') {
      return (
        <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
          <ClosedAlertRow alert={item.alert} now={now} />
        </GroupedRow>
      );
    }
    return (
      <View style={styles.spaced}>
        {item.type === 'open' ? (
          <OpenAlertCard alert={item.alert} />
        ) : (
          <SectionLabel count={item.count} label={item.label} />
        )}
      </View>
    );
  }

  return (
    <ListScreen
      {...state}
      empty={{
        hint: siteId
          ? 'Nothing has been raised at this site.'
          : 'Alerts that you raise or receive appear here. Press SOS if you need help.',
        icon: ShieldCheck,
        title: 'No alerts',
        tone: 'success',
      }}
      getItemType={(item) => item.type}
      isGrouped
      items={items}
      keyExtractor={(item) => item.key}
      listHeader={
        <>
          <UnsentPanicBanner />
          <SiteFilter
            onChange={(id) => navigation.setParams({ siteId: id })}
            siteId={siteId}
          />
        </>
      }
      renderItem={renderItem}
      title="Alerts"
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
});
