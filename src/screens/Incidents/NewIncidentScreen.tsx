import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function NewIncidentScreen(): ReactElement {
  return <Screen title="NewIncident">{null}</Screen>;
}
