import { VisitorDetailScreen } from '@/screens/Visitors/VisitorDetailScreen';
import { VisitorsScreen } from '@/screens/Visitors/VisitorsScreen';

import type { VisitorParams } from '../params/visitors';
import type { Routes } from '../types';

export const visitorRoutes: Routes<VisitorParams> = {
  Visitors: { component: VisitorsScreen },
  VisitorDetail: { component: VisitorDetailScreen },
};
