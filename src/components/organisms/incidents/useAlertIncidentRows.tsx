import FilePlus from 'lucide-react-native/icons/file-plus';
import { useMemo, type ReactElement } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { getIncidentLabel } from '@/data/labels/incidents';
import type { Alert } from '@/data/services/alerts';
import { useUser } from '@/hooks/account/useUser';
import { useIncidentList } from '@/hooks/incidents/useIncidentList';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { joinDetails } from '@/utils/text';

import { CATEGORY_ICONS, getStatusBadge } from './appearance';

/** For a supervisor and a resolved alert: its incidents, and the row that files one. */
export function useAlertIncidentRows({
  id: alertId,
  status,
}: Alert): ReactElement[] {
  const navigation = useAppNavigation();
  const canFile = useUser().role === 'supervisor' && status === 'resolved';
  const filter = useMemo(() => ({ alertId, scope: 'all' as const }), [alertId]);
  const { items } = useIncidentList(filter, { skip: !canFile });
  if (!canFile) {
    return [];
  }
  return [
    ...items.map((incident) => (
      <ListRow
        icon={CATEGORY_ICONS[incident.category]}
        key={incident.id}
        onPress={() =>
          navigation.navigate('IncidentDetail', { incidentId: incident.id })
        }
        subtitle={joinDetails(
          getStatusBadge(incident.status, incident.outboxItem).label,
          `filed by ${incident.reporterName}`,
        )}
        title={getIncidentLabel(incident.category)}
      />
    )),
    <ListRow
      icon={FilePlus}
      key="fileIncident"
      onPress={() => navigation.navigate('NewIncident', { alertId })}
      title={items.length > 0 ? 'File another incident' : 'File an incident'}
    />,
  ];
}
