import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function IncidentsScreen(): ReactElement {
  return <Screen title="Incidents">{null}</Screen>;
}
