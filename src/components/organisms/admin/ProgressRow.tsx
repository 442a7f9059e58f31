import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/assets/theme';
import { ListRow } from '@/components/molecules/ListRow';

interface ProgressRowProps {
  icon: LucideIcon;
  isLoading: boolean;
  onPress: () => void;
  subtitle: string;
  title: string;
}

/** A row that shows progress and ignores presses while `isLoading`. */
export function ProgressRow({
  isLoading,
  onPress,
  ...rowProps
}: ProgressRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      accessibilityLabel={rowProps.title}
      onPress={() => !isLoading && onPress()}
      trailing={
        isLoading ? <ActivityIndicator color={colors.accent} /> : undefined
      }
      {...rowProps}
    />
  );
}
