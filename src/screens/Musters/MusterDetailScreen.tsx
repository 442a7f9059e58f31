import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function MusterDetailScreen(): ReactElement {
  return <Screen title="MusterDetail">{null}</Screen>;
}
