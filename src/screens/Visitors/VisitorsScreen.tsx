import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function VisitorsScreen(): ReactElement {
  return <Screen title="Visitors">{null}</Screen>;
}
