import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import type { AlertDetail } from '@/data/services/alerts';
import { useDialler } from '@/hooks/app/useDialler';

/** The secondary actions of Alert Detail. */
export function AlertFollowUps({
  alert,
}: {
  alert: AlertDetail;
}): ReactElement | null {
  const dialNumber = useDialler();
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
  ].filter(Boolean);
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
