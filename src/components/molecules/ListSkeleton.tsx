import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/assets/theme';
import { Skeleton } from '@/components/atoms/Skeleton';

import { RowGroup } from './RowGroup';

export function ListSkeleton({
  rowCount = 5,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <View accessible aria-busy aria-label="Loading" role="progressbar">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton height={36} radius={radii.round} width={36} />
            <View style={styles.text}>
              <Skeleton height={14} width={index % 2 === 0 ? '65%' : '50%'} />
              <Skeleton height={10} width="38%" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.sm },
});
