import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Divider } from '@/components/atoms/Divider';
import { Touchable } from '@/components/atoms/Touchable';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import type { AdminRecord } from '@/data/services/admin';
import type { ValueProps } from '@/hooks/forms/useField';

import { OrderNumber } from './OrderNumber';

interface CheckpointSheetProps extends ValueProps<string[]> {
  checkpoints: AdminRecord<'checkpoints'>[];
  isOpen: boolean;
  onAddCheckpoint: () => void;
  onClose: () => void;
}

export function CheckpointSheet({
  checkpoints,
  isOpen,
  onAddCheckpoint,
  onChange,
  onClose,
  value,
}: CheckpointSheetProps): ReactElement {
  return (
    <BottomSheet
      actions={<Button label="Done" onPress={onClose} />}
      isOpen={isOpen}
      isScrollable={false}
      onClose={onClose}
      title={checkpoints.length > 0 ? 'Tap in patrol order' : 'Checkpoints'}
    >
      <FlatList
        data={checkpoints}
        extraData={value}
        ItemSeparatorComponent={Divider}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState
            action={{ label: 'Add checkpoint', onPress: onAddCheckpoint }}
            hint="Add one, and come straight back to this schedule."
            icon={QrCode}
            title="This site has no checkpoints"
          />
        }
        renderItem={({ item: { id, label } }) => (
          <Touchable
            aria-checked={value.includes(id)}
            label={label}
            onPress={() =>
              onChange(
                value.includes(id)
                  ? value.filter((otherId) => otherId !== id)
                  : [...value, id],
              )
            }
            role="checkbox"
          >
            <ListRow
              leading={<OrderNumber index={value.indexOf(id)} />}
              title={label}
            />
          </Touchable>
        )}
        style={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
