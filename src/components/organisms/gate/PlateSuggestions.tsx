import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';

interface PlateSuggestionsProps {
  onChoose: (plate: string) => void;
  plates: string[];
}

export function PlateSuggestions({
  onChoose,
  plates,
}: PlateSuggestionsProps): ReactElement | null {
  if (plates.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <AppText color="textSecondary" variant="metadata">
        On site now
      </AppText>
      {plates.map((plate) => (
        <Button
          accessibilityLabel={`Use ${plate}`}
          key={plate}
          label={plate}
          onPress={() => onChoose(plate)}
          size="small"
          variant="outline"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
