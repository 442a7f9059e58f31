import LogOut from 'lucide-react-native/icons/log-out';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import {
  useEndForgottenShiftMutation,
  type OpenShift,
} from '@/data/services/dashboard';
import { useDialler } from '@/hooks/app/useDialler';
import { useErrorToast } from '@/hooks/data/useErrorToast';
import { formatExactTime } from '@/utils/time';

interface OpenShiftSheetProps {
  isOpen: boolean;
  onClose: () => void;
  shift: OpenShift;
}

export function OpenShiftSheet({
  isOpen,
  onClose,
  shift: { id, isConnected, name, phone, siteName, startedAt },
}: OpenShiftSheetProps): ReactElement {
  const confirm = useConfirm();
  const dialNumber = useDialler();
  const displayError = useErrorToast();
  const displayToast = useToast();
  const [endForgottenShift] = useEndForgottenShiftMutation();

  async function endShift(): Promise<void> {
    onClose();
    const isConfirmed = await confirm({
      confirmLabel: 'End shift',
      icon: LogOut,
      message: `${name} will stop sharing their location and will no longer be called first to alerts at ${siteName}.`,
      title: 'End this shift?',
      tone: 'danger',
    });
    if (isConfirmed) {
      await endForgottenShift(id).unwrap();
      displayToast({ message: `${name} is off shift` });
    }
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={name}>
      <AppText color="textSecondary">
        {isConnected
          ? 'Their phone is connected, so an alert will reach them.'
          : "Their phone isn't connected, so an alert won't reach them."}
      </AppText>
      <RowGroup>
        {phone !== null && (
          <ListRow
            icon={Phone}
            onPress={() => dialNumber(phone)}
            subtitle={phone}
            title="Call"
          />
        )}
        <ListRow
          icon={LogOut}
          onPress={() => void endShift().catch(displayError)}
          subtitle={`At ${siteName} since ${formatExactTime(startedAt)}`}
          title="End their shift"
          tone="danger"
        />
      </RowGroup>
    </BottomSheet>
  );
}
