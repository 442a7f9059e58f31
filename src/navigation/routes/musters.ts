import { MusterDetailScreen } from '@/screens/Musters/MusterDetailScreen';
import { MustersScreen } from '@/screens/Musters/MustersScreen';

import type { MusterParams } from '../params/musters';
import type { Routes } from '../types';

export const musterRoutes: Routes<MusterParams> = {
  Musters: { component: MustersScreen },
  MusterDetail: { component: MusterDetailScreen },
};
