import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { ChipRow } from '@/components/molecules/ChipRow';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { ActionsBlockedBanner } from '@/components/organisms/visitors/ActionsBlockedBanner';
import { RejectSheet } from '@/components/organisms/visitors/RejectSheet';
import {
  useGetVisitorCountsQuery,
  type VisitorTab,
} from '@/data/services/visitors';
import { useUser } from '@/hooks/account/useUser';
import { useSearchText } from '@/hooks/app/useSearchText';
import { useAppSelector } from '@/hooks/app/useStore';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSiteVisitors } from '@/hooks/visitors/useSiteVisitors';
import { useVisitorActions } from '@/hooks/visitors/useVisitorActions';
import { selectSites } from '@/store/selectors';

import { VisitorListLayout } from './VisitorListLayout';

interface SiteVisitorsProps {
  initialSiteId: string;
  initialTab: VisitorTab;
}

const TABS = [
  { countKey: 'pendingCount', label: 'Pending', value: 'pending' },
  { countKey: 'approvedCount', label: 'Approved', value: 'approved' },
  { countKey: 'onSiteCount', label: 'On-site', value: 'on_site' },
] as const;

const EMPTY_TEXTS: Record<VisitorTab, { hint: string; title: string }> = {
  approved: {
    hint: 'Visitors you approve wait here until you check them in.',
    title: 'Nobody is expected',
  },
  on_site: {
    hint: 'Check in an approved visitor, or register a walk-in.',
    title: 'No visitors on site',
  },
  pending: {
    hint: 'New requests for this site appear here as they arrive.',
    title: 'No requests waiting',
  },
};

export function SiteVisitors({
  initialSiteId,
  initialTab,
}: SiteVisitorsProps): ReactElement {
  const navigation = useAppNavigation();
  const { currentSiteId, role } = useUser();
  const sites = useAppSelector(selectSites);
  const [siteId, setSiteId] = useState(initialSiteId);
  const [tab, setTab] = useState(initialTab);
  const searchText = useSearchText();
  const query = useSiteVisitors(siteId, tab, searchText.search);
  const counts = useCachedQuery(useGetVisitorCountsQuery(siteId));
  const actions = useVisitorActions();
  const canChooseSite =
    sites.length > 1 && (role === 'supervisor' || currentSiteId === null);
  // The initial site comes first, because a later chip can be out of view.
  const siteOptions = [
    ...sites.filter(({ id }) => id === initialSiteId),
    ...sites.filter(({ id }) => id !== initialSiteId),
  ].map(({ id, name }) => ({ label: name, value: id }));

  function refreshListAndCounts(): void {
    query.state.onRefresh();
    counts.state.onRefresh();
  }

  return (
    <>
      <VisitorListLayout
        aboveSearch={
          <>
            {actions.isOffline && <ActionsBlockedBanner />}
            {canChooseSite && (
              <ChipRow
                label="Site"
                onChange={setSiteId}
                options={siteOptions}
                value={siteId}
              />
            )}
          </>
        }
        actions={
          <>
            <Button
              label="Request"
              accessibilityLabel="Request a visit"
              onPress={() => navigation.navigate('NewVisitor', { siteId })}
              variant="outline"
            />
            <Button
              label="Walk-in"
              onPress={() =>
                navigation.navigate('NewVisitor', { isWalkIn: true, siteId })
              }
            />
          </>
        }
        belowSearch={
          searchText.search ? (
            <SectionLabel label="Matches in every list" />
          ) : (
            <SegmentedControl
              label="Visitor lists"
              onChange={setTab}
              options={TABS.map(({ countKey, label, value }) => {
                const count = counts.data?.[countKey];
                return { label: count ? `${label} ${count}` : label, value };
              })}
              role="tab"
              value={tab}
            />
          )
        }
        cardActions={actions}
        empty={{ ...EMPTY_TEXTS[tab], icon: Users }}
        headerRight={
          <View style={styles.headerButtons}>
            <IconButton
              icon={ClipboardList}
              label="My requests"
              onPress={() => navigation.navigate('OwnVisitors')}
            />
            <IconButton
              icon={History}
              label="History"
              onPress={() => navigation.navigate('VisitorHistory', { siteId })}
            />
          </View>
        }
        query={{
          items: query.items,
          state: { ...query.state, onRefresh: refreshListAndCounts },
        }}
        searchText={searchText}
        title="Visitors"
      />
      <RejectSheet actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row', marginRight: -spacing.md },
});
