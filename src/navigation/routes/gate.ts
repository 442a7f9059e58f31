import { GATE_ROLES } from '@/data/services/gate';
import { GateScreen } from '@/screens/Gate/GateScreen';
import { VehicleHistoryScreen } from '@/screens/Gate/VehicleHistoryScreen';
import { VehicleSearchScreen } from '@/screens/Gate/VehicleSearchScreen';

import type { GateParams } from '../params/gate';
import type { Routes } from '../types';

export const gateRoutes: Routes<GateParams> = {
  Gate: { component: GateScreen, roles: GATE_ROLES },
  VehicleHistory: { component: VehicleHistoryScreen, roles: GATE_ROLES },
  VehicleSearch: { component: VehicleSearchScreen, roles: GATE_ROLES },
};
