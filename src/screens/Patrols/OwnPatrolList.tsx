import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { GroupedRow } from '@/components/molecules/GroupedRow';
import { CurrentRunCard } from '@/components/organisms/patrols/CurrentRunCard';
import { PatrolRunRow } from '@/components/organisms/patrols/PatrolRunRow';
import { ListScreen } from '@/components/templates/ListScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import {
  usePatrolList,
  type PatrolListItem,
} from '@/hooks/patrols/usePatrolList';

export function OwnPatrolList(): ReactElement {
  const navigation = useAppNavigation();
  const { items, now, state } = usePatrolList();

  function renderItem({ item }: { item: PatrolListItem }): ReactElement {
    if (item.type === 'row') {
      const { isFirst, isLast, run } = item;
      return (
        <View style={isLast && styles.spaced}>
          <GroupedRow isFirst={isFirst} isLast={isLast}>
            <PatrolRunRow
              onPress={() =>
                navigation.navigate('PatrolRun', { runId: run.id })
              }
              run={run}
            />
          </GroupedRow>
        </View>
      );
    }
    return (
      <View style={styles.spaced}>
        {item.type === 'card' ? (
          <CurrentRunCard now={now} run={item.run} />
        ) : (
          <SectionLabel label={item.label} />
        )}
      </View>
    );
  }

  return (
    <ListScreen
      {...state}
      empty={{
        hint: 'Patrols appear here once an admin schedules one for you.',
        icon: Route,
        title: 'No patrols yet',
      }}
      getItemType={(item) => item.type}
      isGrouped
      items={items}
      keyExtractor={(item) => item.key}
      renderItem={renderItem}
      title="Patrols"
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
});
