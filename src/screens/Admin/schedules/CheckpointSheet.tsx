import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Divider } from '@/components/atoms/Divider';
import { Touchable } from '@/components/atoms/Touchable';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import type { ValueProps } from '@/components/organisms/admin/bindField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import type { AdminRecord } from '@/data/services/admin';

import { OrderNumber } from './OrderNumber';

interface CheckpointSheetProps extends ValueProps<string[]> {
  checkpoints: AdminRecord<'checkpoints'>[];
  isOpen: boolean;
  onClose: () => void;
}

export function CheckpointSheet({
  checkpoints,
  isOpen,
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
      title="Tap in patrol order"
    >
      <FlatList
        data={checkpoints}
        extraData={value}
        ItemSeparatorComponent={Divider}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState
            hint="Add them under Admin, Checkpoints."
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
