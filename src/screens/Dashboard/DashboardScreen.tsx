import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function DashboardScreen(): ReactElement {
  return <Screen title="Dashboard">{null}</Screen>;
}
