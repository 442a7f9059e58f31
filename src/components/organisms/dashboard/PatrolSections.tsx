import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { PatrolProgressRow } from '@/components/organisms/patrols/PatrolProgressRow';
import { PatrolRunRow } from '@/components/organisms/patrols/PatrolRunRow';
import { describeFlag } from '@/data/labels/patrols';
import type { Dashboard } from '@/data/services/dashboard';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { joinDetails } from '@/utils/text';
import { formatClockTime } from '@/utils/time';

interface PatrolSectionProps {
  dashboard: Dashboard;
  siteId: string | undefined;
}

export function LivePatrolsSection({
  dashboard: { activeRunCount, activeRuns },
  siteId,
}: PatrolSectionProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionLabel label="Live patrols" />
      <RowGroup>
        {activeRuns.map((run) => (
          <PatrolProgressRow
            key={run.id}
            onPress={() => navigation.navigate('PatrolRun', { runId: run.id })}
            run={run}
          />
        ))}
        {activeRunCount === 0 && (
          <ListRow
            icon={Route}
            subtitle="Progress shows here once a patrol starts."
            title="Nobody is on patrol"
            tone="neutral"
          />
        )}
        {activeRunCount > activeRuns.length && (
          <ListRow
            onPress={() =>
              navigation.navigate('PatrolLog', { siteId, view: 'active' })
            }
            title={`All ${activeRunCount} live patrols`}
          />
        )}
      </RowGroup>
    </>
  );
}

export function MissedRunsSection({
  dashboard: { missedRunCount, missedRuns },
  siteId,
}: PatrolSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  return missedRunCount === 0 ? null : (
    <>
      <SectionLabel count={missedRunCount} label="Missed today" />
      <RowGroup>
        {missedRuns.map((run) => (
          <PatrolRunRow
            key={run.id}
            onPress={() => navigation.navigate('PatrolRun', { runId: run.id })}
            run={run}
          />
        ))}
        {missedRunCount > missedRuns.length && (
          <ListRow
            onPress={() =>
              navigation.navigate('PatrolLog', { siteId, view: 'missed' })
            }
            title="All missed patrols"
          />
        )}
      </RowGroup>
    </>
  );
}

export function FlaggedCheckInsSection({
  dashboard: { flaggedCheckInCount, flaggedCheckIns },
  siteId,
}: PatrolSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  return flaggedCheckInCount === 0 ? null : (
    <>
      <SectionLabel count={flaggedCheckInCount} label="Flagged today" />
      <RowGroup>
        {flaggedCheckIns.map((checkIn) => (
          <ListRow
            icon={Flag}
            key={checkIn.id}
            onPress={() =>
              navigation.navigate('PatrolRun', { runId: checkIn.runId })
            }
            subtitle={[
              joinDetails(checkIn.officerName, formatClockTime(checkIn.at)),
              describeFlag(checkIn),
            ].join('\n')}
            title={checkIn.checkpointLabel}
            tone="warning"
          />
        ))}
        {flaggedCheckInCount > flaggedCheckIns.length && (
          <ListRow
            onPress={() =>
              navigation.navigate('PatrolLog', { siteId, view: 'flagged' })
            }
            title="All flagged patrols"
          />
        )}
      </RowGroup>
    </>
  );
}
