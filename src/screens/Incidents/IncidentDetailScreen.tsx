import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function IncidentDetailScreen(): ReactElement {
  return <Screen title="IncidentDetail">{null}</Screen>;
}
