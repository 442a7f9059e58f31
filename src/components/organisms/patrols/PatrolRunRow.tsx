import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { describeProgress, formatRunTime } from '@/data/labels/patrols';
import type { PatrolRunSummary } from '@/data/services/patrols';
import { useUser } from '@/hooks/account/useUser';
import { useNow } from '@/hooks/app/useNow';
import { joinDetails } from '@/utils/text';

import { getRunAppearance } from './appearance';
import { describeRunDetails, RunDetails } from './RunDetails';

interface PatrolRunRowProps {
  onPress: () => void;
  run: PatrolRunSummary;
}

/** A run's time and result. Place it in a RowGroup or GroupedRow. */
export function PatrolRunRow({
  onPress,
  run,
}: PatrolRunRowProps): ReactElement {
  const user = useUser();
  const now = useNow();
  const appearance = getRunAppearance(run);
  const details = {
    flaggedCount: run.flaggedCount,
    text: joinDetails(
      run.officerId !== user.id && run.officerName,
      formatRunTime(run.scheduledAt, now),
    ),
  };
  const badgeLabel = run.startedAt ? describeProgress(run) : appearance.label;
  return (
    <ListRow
      accessibilityLabel={joinDetails(
        run.name,
        describeRunDetails(details),
        appearance.label,
        run.startedAt && badgeLabel,
      )}
      icon={Route}
      onPress={onPress}
      subtitle={<RunDetails {...details} />}
      title={run.name}
      tone={run.status === 'scheduled' ? 'accent' : 'neutral'}
      badge={
        run.status === 'scheduled' ? undefined : (
          <Badge {...appearance} label={badgeLabel} />
        )
      }
    />
  );
}
