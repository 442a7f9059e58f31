import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState, type ReactElement } from 'react';

import { MAX_LABEL_FONT_SCALE } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { RadioList } from '@/components/molecules/RadioList';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { INSTRUCTIONS } from '@/data/labels/alerts';
import type { Alert } from '@/data/services/alerts';
import type { Schemas } from '@/data/types';
import { useAlertActions } from '@/hooks/alerts/useAlertActions';

import { INSTRUCTION_ICONS } from './appearance';

type Instruction = Schemas['Instruction'];

interface EscalateSheetProps {
  alert: Alert;
  isOpen: boolean;
  onClose: () => void;
}

const OPTIONS = (Object.keys(INSTRUCTIONS) as Instruction[]).map((value) => ({
  description: INSTRUCTIONS[value].detail,
  icon: INSTRUCTION_ICONS[value],
  label: INSTRUCTIONS[value].title,
  value,
}));

export function EscalateSheet({
  alert,
  isOpen,
  onClose,
}: EscalateSheetProps): ReactElement {
  const [instruction, setInstruction] = useState<Instruction | null>(null);
  const { pendingAction, performAction } = useAlertActions();

  async function escalateAlert(): Promise<void> {
    const isEscalated =
      instruction !== null &&
      (await performAction({
        action: 'escalate',
        alertId: alert.id,
        data: { instruction },
      }));
    if (isEscalated) {
      onClose();
    }
  }

  return (
    <BottomSheet
      actions={
        <Button
          isDisabled={instruction === null}
          isLoading={pendingAction !== undefined}
          label="Declare emergency"
          onPress={() => void escalateAlert()}
          tone="danger"
        />
      }
      isOpen={isOpen}
      onClose={onClose}
      title="Escalate to a site emergency?"
    >
      <AppText
        color="textSecondary"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        Everyone at {alert.siteName ?? 'the site'} gets this instruction at
        once. It lasts until you resolve the alert.
      </AppText>
      {alert.type === 'duress' && (
        <Banner
          icon={VolumeOff}
          message={`Phones near ${alert.raiserName} will ring. Their own phone stays silent.`}
          tone="duress"
        />
      )}
      <RadioList
        label="Instruction"
        onChange={setInstruction}
        options={OPTIONS}
        value={instruction}
      />
    </BottomSheet>
  );
}
