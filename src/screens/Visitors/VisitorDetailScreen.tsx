import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function VisitorDetailScreen(): ReactElement {
  return <Screen title="VisitorDetail">{null}</Screen>;
}
