import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function PatrolsScreen(): ReactElement {
  return <Screen title="Patrols">{null}</Screen>;
}
