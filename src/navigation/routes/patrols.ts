import { PatrolLogScreen } from '@/screens/Patrols/PatrolLogScreen';
import { PatrolRunScreen } from '@/screens/Patrols/PatrolRunScreen';
import { PatrolsScreen } from '@/screens/Patrols/PatrolsScreen';

import type { PatrolParams } from '../params/patrols';
import type { Routes } from '../types';

export const patrolRoutes: Routes<PatrolParams> = {
  PatrolLog: { component: PatrolLogScreen, roles: ['supervisor'] },
  Patrols: { component: PatrolsScreen, roles: ['officer', 'supervisor'] },
  PatrolRun: { component: PatrolRunScreen, roles: ['officer', 'supervisor'] },
};
