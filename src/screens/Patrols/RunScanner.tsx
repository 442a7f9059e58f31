import CircleX from 'lucide-react-native/icons/circle-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { ActiveRunCard } from '@/components/organisms/patrols/ActiveRunCard';
import { CheckpointList } from '@/components/organisms/patrols/CheckpointList';
import { EarlyFinishSheet } from '@/components/organisms/patrols/EarlyFinishSheet';
import { RunBanners } from '@/components/organisms/patrols/RunBanners';
import { QrScannerPanel } from '@/components/organisms/QrScannerPanel';
import { SyncBadge } from '@/components/organisms/SyncBadge';
import type { ListState } from '@/components/templates/ListScreen';
import { Screen } from '@/components/templates/Screen';
import { getRemainingCheckpoints, type LocalRun } from '@/data/patrolRuns';
import { useDevice } from '@/hooks/app/useRuntime';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCheckIn } from '@/hooks/patrols/useCheckIn';
import { useLocationAccess } from '@/hooks/patrols/useLocationAccess';
import { useRunQueue } from '@/hooks/patrols/useRunQueue';

interface RunScannerProps {
  run: LocalRun;
  state: ListState;
}

/** A running patrol, on its officer's phone. */
export function RunScanner({ run, state }: RunScannerProps): ReactElement {
  const { links } = useDevice();
  const navigation = useAppNavigation();
  const hasLocationAccess = useLocationAccess();
  const { handleCode, isCodeUnknown, locatingIds } = useCheckIn(run);
  const { enqueueFinish } = useRunQueue(run);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingCheckpoints = getRemainingCheckpoints(run);
  const isLocating = locatingIds.length > 0;
  const isComplete = remainingCheckpoints.length === 0;

  return (
    <Screen
      actions={
        <>
          <Button
            accessibilityLabel="Report an incident"
            label="Report"
            onPress={() => navigation.navigate('NewIncident')}
            variant="outline"
          />
          <Button
            accessibilityLabel="Finish patrol"
            isDisabled={isLocating}
            label="Finish"
            onPress={() =>
              isComplete ? void enqueueFinish('') : setIsSheetOpen(true)
            }
            tone={isComplete ? 'success' : undefined}
            variant={isComplete ? 'fill' : 'outline'}
          />
        </>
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
      {(!isComplete || isLocating) && (
        <QrScannerPanel
          codeLabel="Checkpoint code"
          hint={
            isLocating
              ? 'Stay here. Finding your location…'
              : "Point at the checkpoint's code"
          }
          isPaused={isSheetOpen}
          onCode={handleCode}
        />
      )}
      <CheckpointList locatingIds={locatingIds} run={run} />
      <EarlyFinishSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onFinish={(note) => void enqueueFinish(note)}
        remainingCheckpoints={remainingCheckpoints}
      />
    </Screen>
  );
}
