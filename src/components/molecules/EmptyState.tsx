import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconCircle } from '@/components/atoms/IconCircle';
import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';

export interface EmptyStateProps {
  action?: { icon?: LucideIcon; label: string; onPress: () => void };
  children?: ReactNode;
  hint: string;
  icon: LucideIcon;
  title: string;
  tone?: Tone;
}

export function EmptyState({
  action,
  children,
  hint,
  icon,
  title,
  tone,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactHeight();
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconCircle icon={icon} size={isCompact ? 48 : 72} tone={tone} />
      <View style={styles.text}>
        <AppText isCentered role="heading" variant="header">
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {hint}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 160, paddingHorizontal: spacing.xl },
  compact: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { gap: 6, maxWidth: 300 },
});
