import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function PatrolRunScreen(): ReactElement {
  return <Screen title="PatrolRun">{null}</Screen>;
}
