import type { ReactElement } from 'react';

import { PatrolSection } from '@/components/organisms/patrols/PatrolSection';
import { useUser } from '@/hooks/account/useUser';

import { OwnPatrolList } from './OwnPatrolList';
import { PatrolLog } from './PatrolLog';

export function PatrolsScreen(): ReactElement {
  return useUser().role === 'supervisor' ? (
    <PatrolLog initialFilter={{ view: 'active' }}>
      <PatrolSection />
    </PatrolLog>
  ) : (
    <OwnPatrolList />
  );
}
