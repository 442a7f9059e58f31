import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useAlertIncidentRows } from '@/components/organisms/incidents/useAlertIncidentRows';
import { StartMusterRow } from '@/components/organisms/musters/StartMusterRow';
import type { AlertDetail } from '@/data/services/alerts';
import { useUser } from '@/hooks/account/useUser';
import { useDialler } from '@/hooks/app/useDialler';

/** The secondary actions of Alert Detail. */
export function AlertFollowUps({
  alert,
}: {
  alert: AlertDetail;
}): ReactElement | null {
  const { role } = useUser();
  const dialNumber = useDialler();
  const incidentRows = useAlertIncidentRows(alert);
  const { raiserName, raiserPhone } = alert;
  const rows = [
    raiserPhone && (
      <ListRow
        icon={Phone}
        key="call"
        onPress={() => dialNumber(raiserPhone)}
        subtitle={raiserPhone}
        title={`Call ${raiserName}`}
      />
    ),
    role === 'supervisor' &&
      alert.isActive &&
      alert.instruction &&
      alert.siteId && (
        <StartMusterRow alert={alert} key="muster" siteId={alert.siteId} />
      ),
    ...incidentRows,
  ].filter(Boolean);
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
