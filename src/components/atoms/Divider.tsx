import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/assets/theme';

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ backgroundColor: colors.border, height: 1 }} />;
}
