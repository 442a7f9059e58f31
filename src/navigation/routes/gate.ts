import { GateScreen } from '@/screens/Gate/GateScreen';
import { VehicleSearchScreen } from '@/screens/Gate/VehicleSearchScreen';

import type { GateParams } from '../params/gate';
import type { Routes } from '../types';

export const gateRoutes: Routes<GateParams> = {
  Gate: { component: GateScreen, roles: ['officer', 'supervisor'] },
  VehicleSearch: {
    component: VehicleSearchScreen,
    roles: ['officer', 'supervisor'],
  },
};
