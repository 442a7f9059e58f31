import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Field } from '@/components/molecules/Field';
import { ListRow } from '@/components/molecules/ListRow';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowGroup } from '@/components/molecules/RowGroup';
import { adminApi } from '@/data/services/admin';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import type { ValueProps } from '@/hooks/forms/useField';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { CheckpointSheet } from './CheckpointSheet';
import { OrderNumber } from './OrderNumber';

export function CheckpointsField({
  error,
  onChange,
  siteId,
  value,
}: ValueProps<string[]> & { siteId: string }): ReactElement {
  const navigation = useAppNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data, state } = useCachedQuery(
    adminApi.useGetSiteCheckpointsQuery(siteId),
  );
  if (!data) {
    return <QueryFallback state={state} />;
  }
  // Omits a checkpoint that another admin has deleted meanwhile.
  const checkpoints = value.flatMap(
    (id) => data.results.find((checkpoint) => checkpoint.id === id) ?? [],
  );
  const ids = checkpoints.map(({ id }) => id);

  function moveCheckpoint(id: string, index: number): void {
    const otherIds = ids.filter((otherId) => otherId !== id);
    onChange([...otherIds.slice(0, index), id, ...otherIds.slice(index)]);
  }

  return (
    <Field error={error} label="Checkpoints, in order">
      <RowGroup>
        {checkpoints.map(({ id, label }, index) => (
          <ListRow
            key={id}
            leading={<OrderNumber index={index} />}
            title={label}
            badge={
              <View style={styles.controls}>
                <IconButton
                  icon={ChevronUp}
                  isDisabled={index === 0}
                  label={`Move ${label} up`}
                  onPress={() => moveCheckpoint(id, index - 1)}
                />
                <IconButton
                  icon={ChevronDown}
                  isDisabled={index === ids.length - 1}
                  label={`Move ${label} down`}
                  onPress={() => moveCheckpoint(id, index + 1)}
                />
              </View>
            }
          />
        ))}
      </RowGroup>
      <Button
        icon={ListChecks}
        label={ids.length === 0 ? 'Choose checkpoints' : 'Add or remove'}
        onPress={() => setIsChoosing(true)}
        tone="accent"
        variant="outline"
      />
      <CheckpointSheet
        checkpoints={data.results}
        isOpen={isChoosing}
        onAddCheckpoint={() => {
          setIsChoosing(false);
          navigation.navigate('AdminCheckpoint', { siteId });
        }}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
        value={ids}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    marginRight: -spacing.md,
    marginVertical: -spacing.sm,
  },
});
