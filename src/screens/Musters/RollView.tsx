import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import type { EmptyStateProps } from '@/components/molecules/EmptyState';
import { GroupedRow } from '@/components/molecules/GroupedRow';
import { ListRow } from '@/components/molecules/ListRow';
import { SearchField } from '@/components/molecules/SearchField';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { LiveBadge } from '@/components/organisms/LiveBadge';
import { MusterTally } from '@/components/organisms/musters/MusterTally';
import { RollRow } from '@/components/organisms/musters/RollRow';
import { ListScreen, type ListState } from '@/components/templates/ListScreen';
import { describeClose, describeStart } from '@/data/labels/musters';
import type { Muster, RollStatus } from '@/data/services/musters';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import { useMusterCounts } from '@/hooks/musters/useMusterCounts';
import { useOwnCheckIn } from '@/hooks/musters/useOwnCheckIn';
import { useRoll } from '@/hooks/musters/useRoll';
import { useRollActions } from '@/hooks/musters/useRollActions';

const STATUS_OPTIONS = [
  { label: 'Missing', value: 'missing' },
  { label: 'Present', value: 'present' },
] as const;

const EMPTY_STATES: Record<RollStatus, EmptyStateProps> = {
  missing: {
    hint: 'Nobody on the roll is missing.',
    icon: CircleCheck,
    title: 'Everyone is accounted for',
    tone: 'success',
  },
  present: {
    hint: 'People show here as they check in.',
    icon: Users,
    title: 'Nobody has checked in',
  },
};

export function RollView({
  muster,
  state: musterState,
}: {
  muster: Muster;
  state: ListState;
}): ReactElement {
  const [status, setStatus] = useState<RollStatus>('missing');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const counts = useMusterCounts(muster);
  const actions = useRollActions(muster);
  const ownCheckIn = useOwnCheckIn(muster);
  const { items, state } = useRoll(
    { musterId: muster.id, search, status },
    counts.version,
  );
  const { allowedActions, closedAt } = muster;
  const isAbsent = ownCheckIn.status === 'absent';
  const otherStatus = status === 'missing' ? 'present' : 'missing';
  const emptySearch = {
    action: {
      label: `Search the ${otherStatus} list`,
      onPress: () => setStatus(otherStatus),
    },
    hint: state.isOffline
      ? "You're offline, so only the names already on this phone are searched."
      : `Check the spelling, or look among the people ${otherStatus}.`,
    icon: SearchX,
    title: `Nobody ${status} by that name`,
  };

  return (
    <ListScreen
      {...state}
      actions={
        allowedActions.includes('close') && (
          <>
            {isAbsent && (
              <Button
                isLoading={ownCheckIn.isSaving}
                label="I'm here"
                onPress={() => ownCheckIn.checkIn()}
              />
            )}
            <Button
              accessibilityLabel="Close muster"
              isLoading={actions.isClosing}
              // The short label keeps both buttons in one row on a narrow phone.
              label={isAbsent ? 'Close' : 'Close muster'}
              onPress={() => actions.closeMuster(counts.missingCount)}
              variant={counts.missingCount === 0 ? 'fill' : 'outline'}
            />
          </>
        )
      }
      empty={search ? emptySearch : EMPTY_STATES[status]}
      headerRight={
        closedAt ? <Badge label="Closed" tone="neutral" /> : <LiveBadge />
      }
      isGrouped
      items={items}
      keyExtractor={(entry) => entry.id}
      listHeader={
        <>
          {ownCheckIn.status === 'unsent' && (
            <Banner icon={CloudOff} message="Your check-in is not sent yet" />
          )}
          <Card>
            <ListRow
              isFlush
              subtitle={describeStart(muster)}
              title={muster.siteName}
            />
            <MusterTally counts={counts} />
            {closedAt !== null && (
              <AppText color="textSecondary" variant="metadata">
                {describeClose(muster, closedAt)}
              </AppText>
            )}
          </Card>
          <SegmentedControl
            label="Roll"
            onChange={setStatus}
            options={STATUS_OPTIONS}
            role="tab"
            value={status}
          />
          <SearchField
            label="Search by name"
            onChangeText={setSearchText}
            value={searchText}
          />
        </>
      }
      onRefresh={() => {
        musterState.onRefresh();
        state.onRefresh();
      }}
      renderItem={({ index, item }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          <RollRow actions={actions} entry={item} muster={muster} />
        </GroupedRow>
      )}
      title="Muster"
    />
  );
}
