import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { PatrolLog } from './PatrolLog';

export function PatrolLogScreen({
  route,
}: ScreenProps<'PatrolLog'>): ReactElement {
  return <PatrolLog initialFilter={route.params} />;
}
