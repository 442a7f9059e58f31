import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import type { AdminOverview, ResourceName } from '@/data/services/admin';
import { RESOURCE_NAMES, RESOURCES } from '@/hooks/admin/resources';
import { useOverview } from '@/hooks/admin/useOverview';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { SupervisorWarning } from './SupervisorWarning';

function isStepDone(overview: AdminOverview, name: ResourceName): boolean {
  // The admin is always one of the users.
  return overview[RESOURCES[name].countField] > (name === 'users' ? 1 : 0);
}

function SetupChecklist({
  overview,
}: {
  overview: AdminOverview;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const remaining = RESOURCE_NAMES.filter(
    (name) => !isStepDone(overview, name),
  );
  const doneCount = RESOURCE_NAMES.length - remaining.length;
  if (remaining.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText role="heading" variant="header">
            Set up Watchpost
          </AppText>
          <AppText color="textSecondary" isTabular variant="label">
            {`${doneCount} of ${RESOURCE_NAMES.length} done`}
          </AppText>
        </View>
        <ProgressBar
          label="Set-up progress"
          progress={doneCount / RESOURCE_NAMES.length}
        />
      </View>
      {RESOURCE_NAMES.map((name) => {
        const { hint, icon, listRoute, title } = RESOURCES[name];
        const isDone = !remaining.includes(name);
        const isNext = name === remaining[0];
        const pendingTone = isNext ? 'accent' : 'neutral';
        return (
          <ListRow
            accessibilityLabel={`${title}, ${isDone ? 'done' : 'to do'}`}
            icon={icon}
            key={name}
            onPress={() => navigation.navigate(listRoute, {})}
            subtitle={isNext && hint}
            title={title}
            tone={isDone ? 'success' : pendingTone}
            badge={isDone && <Badge icon={Check} label="Done" tone="success" />}
          />
        );
      })}
    </RowGroup>
  );
}

export function SetupSection(): ReactElement | null {
  const { data: overview } = useOverview();
  if (!overview) {
    return null;
  }
  return (
    <>
      <SetupChecklist overview={overview} />
      <SupervisorWarning overview={overview} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.lg, paddingTop: 14 },
  heading: {
    alignItems: 'baseline',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
