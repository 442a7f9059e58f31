import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Banner } from '@/components/molecules/Banner';

interface PracticeAreaProps {
  children: ReactNode;
  /** What the last practised gesture would have done. */
  feedback: string | undefined;
  prompt: string;
}

export function PracticeArea({
  children,
  feedback,
  prompt,
}: PracticeAreaProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.area,
        { backgroundColor: colors.surface, borderColor: colors.controlBorder },
      ]}
    >
      <AppText color="accent" isCentered variant="section">
        Practice · nothing is sent
      </AppText>
      {/* The prompt stays under the control, far from the real SOS button. */}
      <View style={styles.control}>
        {children}
        <View style={styles.footer}>
          {feedback === undefined ? (
            <AppText isCentered variant="rowTitle">
              {prompt}
            </AppText>
          ) : (
            <Banner icon={CircleCheck} message={feedback} tone="success" />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
  },
  control: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
  },
  footer: { alignSelf: 'stretch', justifyContent: 'center', minHeight: 56 },
});
