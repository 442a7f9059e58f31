import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function MustersScreen(): ReactElement {
  return <Screen title="Musters">{null}</Screen>;
}
