import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { GroupedRow } from '@/components/molecules/GroupedRow';
import { ClosedMusterRow } from '@/components/organisms/musters/ClosedMusterRow';
import { OfflineCheckInCard } from '@/components/organisms/musters/OfflineCheckInCard';
import { OpenMusterCard } from '@/components/organisms/musters/OpenMusterCard';
import { StartMusterSheet } from '@/components/organisms/musters/StartMusterSheet';
import { SiteFilter } from '@/components/organisms/SiteFilter';
import { ListScreen } from '@/components/templates/ListScreen';
import {
  useGetClosedMustersInfiniteQuery,
  useGetOpenMustersQuery,
  type Muster,
} from '@/data/services/musters';
import { useUser } from '@/hooks/account/useUser';
import { useNow } from '@/hooks/app/useNow';
import { useAppSelector } from '@/hooks/app/useStore';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import { selectSites } from '@/store/selectors';
import { selectOpenMusters } from '@/store/slices/musters';

export function MustersScreen(): ReactElement {
  const isSupervisor = useUser().role === 'supervisor';
  const now = useNow();
  const [siteId, setSiteId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sites = useAppSelector(selectSites);
  const openQuery = useGetOpenMustersQuery();
  const openMusters = useAppSelector(selectOpenMusters).filter(
    (muster) => !siteId || muster.siteId === siteId,
  );
  const { items: closedMusters, state } = usePagedQuery(
    useGetClosedMustersInfiniteQuery({ siteId }),
  );
  const items = [
    ...openMusters.filter(
      ({ id }) => !closedMusters.some((muster) => muster.id === id),
    ),
    ...closedMusters,
  ];

  function renderItem({ item }: { item: Muster }): ReactElement {
    const isOpen = item.closedAt === null;
    const isFirst = item === (isOpen ? items : closedMusters)[0];
    return (
      <>
        {isFirst && (
          <View style={styles.spaced}>
            <SectionLabel label={isOpen ? 'Under way' : 'Past musters'} />
          </View>
        )}
        {isOpen ? (
          <View style={styles.spaced}>
            <OpenMusterCard muster={item} />
          </View>
        ) : (
          <GroupedRow isFirst={isFirst} isLast={item === items.at(-1)}>
            <ClosedMusterRow muster={item} now={now} />
          </GroupedRow>
        )}
      </>
    );
  }

  return (
    <>
      <ListScreen
        {...state}
        actions={
          isSupervisor &&
          sites.length > 0 && (
            <Button
              icon={ClipboardCheck}
              label="Start a muster"
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
        empty={{
          hint: isSupervisor
            ? 'Start one in an evacuation or a drill, to see who may still be inside.'
            : 'When a supervisor starts one, go to the assembly point and check in here.',
          icon: ClipboardCheck,
          // Offline, the phone cannot know of an open one.
          title: state.isOffline ? 'No past musters' : 'No musters',
        }}
        getItemType={({ closedAt }) => (closedAt === null ? 'open' : 'closed')}
        isGrouped
        items={items}
        keyExtractor={(muster) => muster.id}
        listHeader={
          <>
            {state.isOffline && <OfflineCheckInCard />}
            {isSupervisor && (
              <SiteFilter onChange={setSiteId} siteId={siteId} />
            )}
          </>
        }
        onRefresh={() => {
          void openQuery.refetch();
          state.onRefresh();
        }}
        renderItem={renderItem}
        title="Muster"
      />
      {isSheetOpen && (
        <StartMusterSheet onClose={() => setIsSheetOpen(false)} sites={sites} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
});
