import { NewVisitorScreen } from '@/screens/Visitors/NewVisitorScreen';
import { OwnVisitorsScreen } from '@/screens/Visitors/OwnVisitorsScreen';
import { VisitorDetailScreen } from '@/screens/Visitors/VisitorDetailScreen';
import { VisitorHistoryScreen } from '@/screens/Visitors/VisitorHistoryScreen';
import { VisitorsScreen } from '@/screens/Visitors/VisitorsScreen';

import type { VisitorParams } from '../params/visitors';
import type { Routes } from '../types';

export const visitorRoutes: Routes<VisitorParams> = {
  NewVisitor: { component: NewVisitorScreen },
  OwnVisitors: {
    component: OwnVisitorsScreen,
    roles: ['officer', 'supervisor'],
  },
  VisitorDetail: { component: VisitorDetailScreen },
  VisitorHistory: {
    component: VisitorHistoryScreen,
    roles: ['officer', 'supervisor'],
  },
  Visitors: { component: VisitorsScreen },
};
