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
    <View style={styles.suggestions}>
      <AppText color="textSecondary" variant="metadata">
        Similar plates on site
      </AppText>
      <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  suggestions: { gap: spacing.xs },
});
