import Menu from 'lucide-react-native/icons/menu';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { useCovertGesture } from '@/hooks/alerts/useCovertGesture';

import { PracticeArea } from './PracticeArea';

const FEEDBACK =
  "That's a duress alert. For real, nothing on your screen changes.";

export function TitlePractice(): ReactElement {
  const { colors } = useTheme();
  const [isComplete, setIsComplete] = useState(false);
  const handleTap = useCovertGesture(() => setIsComplete(true));
  return (
    <PracticeArea
      feedback={isComplete ? FEEDBACK : undefined}
      prompt="Tap this title five times, quickly"
    >
      <Touchable
        label="Practice title"
        onPress={handleTap}
        style={[styles.header, { backgroundColor: colors.surfaceRaised }]}
      >
        <Icon icon={Menu} size={24} />
        <AppText selectable={false} style={styles.title} variant="header">
          Practice title
        </AppText>
      </Touchable>
    </PracticeArea>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  title: { flex: 1 },
});
