import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { useConfirm } from '@/components/overlays/useConfirm';
import type { Movement } from '@/data/gateMovements';
import { useSaveGateEvent } from '@/hooks/gate/useSaveGateEvent';

import { DIRECTION_APPEARANCES } from './appearance';

/** Logs the exit that follows `entry`, without a photo or a note. */
export function LogExitButton({
  entry: { plate, siteId, siteName },
}: {
  entry: Movement;
}): ReactElement {
  const confirm = useConfirm();
  const { isSaving, saveEvent } = useSaveGateEvent();
  const { icon } = DIRECTION_APPEARANCES.exit;

  async function logExit(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: 'Save exit',
      icon,
      message: "This is recorded with your name, and can't be undone.",
      title: `Has ${plate} left ${siteName}?`,
    });
    if (isConfirmed) {
      await saveEvent({
        direction: 'exit',
        note: null,
        ocrText: null,
        plate,
        siteId,
      });
    }
  }

  return (
    <Button
      icon={icon}
      isLoading={isSaving}
      label="Log exit"
      onPress={() => void logExit()}
    />
  );
}
