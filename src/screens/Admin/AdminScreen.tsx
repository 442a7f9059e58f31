import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function AdminScreen(): ReactElement {
  return <Screen title="Admin">{null}</Screen>;
}
