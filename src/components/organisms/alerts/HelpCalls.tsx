import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { ROLE_LABELS } from '@/data/labels/accounts';
import type { Responder } from '@/data/services/alerts';
import { useDialler } from '@/hooks/app/useDialler';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectEmergencyNumber } from '@/store/selectors';

/** The raiser's call buttons: whoever is responding, and the emergency number. */
export function HelpCalls({
  responders,
}: {
  responders: Responder[];
}): ReactElement | null {
  const dialNumber = useDialler();
  const emergencyContact = useAppSelector(selectEmergencyNumber);
  const callableResponders = responders.flatMap(({ phone, ...responder }) =>
    phone ? [{ ...responder, phone }] : [],
  );
  if (callableResponders.length === 0 && !emergencyContact) {
    return null;
  }
  return (
    <RowGroup>
      {callableResponders.map(({ name, phone, role, userId }) => (
        <ListRow
          icon={Phone}
          key={userId}
          onPress={() => dialNumber(phone)}
          subtitle={ROLE_LABELS[role]}
          title={`Call ${name}`}
        />
      ))}
      {emergencyContact && (
        <ListRow
          icon={PhoneCall}
          onPress={() => dialNumber(emergencyContact.number)}
          subtitle={emergencyContact.label}
          title={`Call ${emergencyContact.number}`}
          tone="danger"
        />
      )}
    </RowGroup>
  );
}
