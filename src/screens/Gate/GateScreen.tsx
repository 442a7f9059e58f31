import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function GateScreen(): ReactElement {
  return <Screen title="Gate">{null}</Screen>;
}
