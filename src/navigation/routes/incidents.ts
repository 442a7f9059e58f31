import { IncidentDetailScreen } from '@/screens/Incidents/IncidentDetailScreen';
import { IncidentsScreen } from '@/screens/Incidents/IncidentsScreen';
import { NewIncidentScreen } from '@/screens/Incidents/NewIncidentScreen';

import type { IncidentParams } from '../params/incidents';
import type { Routes } from '../types';

export const incidentRoutes: Routes<IncidentParams> = {
  Incidents: { component: IncidentsScreen },
  NewIncident: { component: NewIncidentScreen },
  IncidentDetail: { component: IncidentDetailScreen },
};
