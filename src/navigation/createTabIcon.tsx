import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/atoms/Icon';

/** Builds the `tabBarIcon` option of a tab screen. */
export function createTabIcon(
  icon: LucideIcon,
): (props: { focused: boolean }) => ReactElement {
  return function TabIcon({ focused }) {
    return (
      <Icon
        color={focused ? 'accent' : 'textSecondary'}
        icon={icon}
        size={24}
      />
    );
  };
}
