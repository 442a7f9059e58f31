import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ChipRow } from '@/components/molecules/ChipRow';
import { GroupedRow } from '@/components/molecules/GroupedRow';
import { PatrolProgressRow } from '@/components/organisms/patrols/PatrolProgressRow';
import { PatrolRunRow } from '@/components/organisms/patrols/PatrolRunRow';
import { SiteFilter } from '@/components/organisms/SiteFilter';
import { ListScreen } from '@/components/templates/ListScreen';
import type { PatrolFilter, PatrolView } from '@/data/services/patrols';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { usePatrolLog } from '@/hooks/patrols/usePatrolLog';

interface PatrolLogProps {
  /** Shown above the filters. */
  children?: ReactNode;
  initialFilter: PatrolFilter;
}

const VIEW_OPTIONS: { label: string; value: PatrolView }[] = [
  { label: 'Active', value: 'active' },
  { label: 'Missed', value: 'missed' },
  { label: 'Flagged', value: 'flagged' },
  { label: 'Recent', value: 'recent' },
  { label: 'Coming up', value: 'upcoming' },
];

const EMPTY_TEXTS: Record<PatrolView, { hint: string; title: string }> = {
  active: {
    hint: 'Progress appears here as soon as an officer starts.',
    title: 'Nobody is on patrol',
  },
  flagged: {
    hint: 'A check-in is flagged when it is over 50 m away, or has no real location.',
    title: 'Nothing flagged',
  },
  missed: {
    hint: "A patrol is missed when it isn't started in time.",
    title: 'No missed patrols',
  },
  recent: {
    hint: 'Finished and missed patrols appear here.',
    title: 'No patrols yet',
  },
  upcoming: {
    hint: "Today's and tomorrow's patrols appear once an admin schedules them.",
    title: 'Nothing scheduled',
  },
};

/** The organisation's runs, for a supervisor. */
export function PatrolLog({
  children,
  initialFilter,
}: PatrolLogProps): ReactElement {
  const navigation = useAppNavigation();
  const [view, setView] = useState(initialFilter.view);
  const [siteId, setSiteId] = useState(initialFilter.siteId);
  const { items, state } = usePatrolLog({ siteId, view });
  return (
    <ListScreen
      {...state}
      empty={{ ...EMPTY_TEXTS[view], icon: Route }}
      getItemType={(run) => run.status}
      isGrouped
      items={items}
      keyExtractor={(run) => run.id}
      listHeader={
        <>
          {children}
          <ChipRow
            label="Show"
            onChange={setView}
            options={VIEW_OPTIONS}
            value={view}
          />
          <SiteFilter onChange={setSiteId} siteId={siteId} />
        </>
      }
      renderItem={({ index, item: run }) => {
        const Row =
          run.status === 'in_progress' ? PatrolProgressRow : PatrolRunRow;
        return (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            <Row
              onPress={() =>
                navigation.navigate('PatrolRun', { runId: run.id })
              }
              run={run}
            />
          </GroupedRow>
        );
      }}
      title="Patrols"
    />
  );
}
