import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function VehicleSearchScreen(): ReactElement {
  return <Screen title="VehicleSearch">{null}</Screen>;
}
