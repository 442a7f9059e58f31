import { ActivityScreen } from '@/screens/Activity/ActivityScreen';
import { StatusNoteScreen } from '@/screens/Activity/StatusNoteScreen';
import { AlertDetailScreen } from '@/screens/Alerts/AlertDetailScreen';
import { AlertsScreen } from '@/screens/Alerts/AlertsScreen';
import { OwnAlertScreen } from '@/screens/Alerts/OwnAlertScreen';

import type { AlertParams } from '../params/alerts';
import type { Routes } from '../types';

export const alertRoutes: Routes<AlertParams> = {
  Activity: { component: ActivityScreen },
  AlertDetail: { component: AlertDetailScreen },
  Alerts: { component: AlertsScreen },
  OwnAlert: { component: OwnAlertScreen },
  StatusNote: { component: StatusNoteScreen },
};
