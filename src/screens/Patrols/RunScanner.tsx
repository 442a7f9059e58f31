import CircleX from 'lucide-react-native/icons/circle-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { ActiveRunCard } from '@/components/organisms/patrols/ActiveRunCard';
import { CheckpointList } from '@/components/organisms/patrols/CheckpointList';
import { RunBanners } from '@/components/organisms/patrols/RunBanners';
import { QrScannerPanel } from '@/components/organisms/QrScannerPanel';
import { SyncBadge } from '@/components/organisms/SyncBadge';
import { useConfirm } from '@/components/overlays/useConfirm';
import type { ListState } from '@/components/templates/ListScreen';
import { Screen } from '@/components/templates/Screen';
import { getRemainingCheckpoints, type LocalRun } from '@/data/patrolRuns';
import { useDevice } from '@/hooks/app/useRuntime';
import { useCheckIn } from '@/hooks/patrols/useCheckIn';
import { useLocationAccess } from '@/hooks/patrols/useLocationAccess';
import { useRunQueue } from '@/hooks/patrols/useRunQueue';
import { formatCount } from '@/utils/text';

interface RunScannerProps {
  run: LocalRun;
  state: ListState;
}

/** A running patrol, on its officer's phone. */
export function RunScanner({ run, state }: RunScannerProps): ReactElement {
  const { links } = useDevice();
  const confirm = useConfirm();
  const hasLocationAccess = useLocationAccess();
  const { handleCode, isCodeUnknown, locatingIds } = useCheckIn(run);
  const { enqueueFinish } = useRunQueue(run);
  const [isFinishing, setIsFinishing] = useState(false);
  const remainingLabels = getRemainingCheckpoints(run).map(
    ({ label }) => label,
  );
  const isComplete = remainingLabels.length === 0;

  async function finishRun(): Promise<void> {
    setIsFinishing(true);
    const isConfirmed =
      isComplete ||
      (await confirm({
        cancelLabel: 'Keep going',
        confirmLabel: 'Finish anyway',
        details: remainingLabels,
        icon: TriangleAlert,
        message: 'Your supervisor will see these as missed.',
        title: `Finish with ${formatCount(remainingLabels.length, 'checkpoint')} left?`,
      }));
    if (isConfirmed) {
      await enqueueFinish();
    }
    setIsFinishing(false);
  }

  return (
    <Screen
      actions={
        <Button
          isDisabled={locatingIds.length > 0}
          isLoading={isFinishing}
          label="Finish patrol"
          onPress={() => void finishRun()}
          tone={isComplete ? 'success' : undefined}
          variant={isComplete ? 'fill' : 'outline'}
        />
      }
      headerRight={<SyncBadge />}
      title="Patrol"
    >
      <RunBanners run={run} state={state} />
      {!hasLocationAccess && !isComplete && (
        <Banner
          actionLabel="Open settings"
          icon={MapPinOff}
          message="Location is off, so check-ins will be flagged."
          onPress={() => void links.openAppSettings()}
        />
      )}
      <ActiveRunCard run={run} />
      {isCodeUnknown && (
        <Banner
          icon={CircleX}
          message="That code isn't on this patrol. Nothing was recorded."
          title="Unknown checkpoint"
          tone="danger"
        />
      )}
      {!isComplete && (
        <QrScannerPanel
          codeLabel="Checkpoint code"
          hint={
            locatingIds.length > 0
              ? 'Stay here. Finding your location…'
              : "Point at the checkpoint's code"
          }
          isPaused={isFinishing}
          onCode={handleCode}
        />
      )}
      <CheckpointList locatingIds={locatingIds} run={run} />
    </Screen>
  );
}
