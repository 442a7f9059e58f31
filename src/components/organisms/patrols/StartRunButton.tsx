import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import type { LocalRun } from '@/data/patrolRuns';
import { useDevice } from '@/hooks/app/useRuntime';
import { useRunQueue } from '@/hooks/patrols/useRunQueue';
import { ignoreError } from '@/utils/async';

interface StartRunButtonProps {
  onStarted?: () => void;
  run: LocalRun;
}

export function StartRunButton({
  onStarted,
  run,
}: StartRunButtonProps): ReactElement {
  const { location } = useDevice();
  const { enqueueStart } = useRunQueue(run);
  const [isStarting, setIsStarting] = useState(false);

  async function startRun(): Promise<void> {
    setIsStarting(true);
    // Asked here, because the scanner's camera prompt would dismiss a concurrent one.
    await location.requestPermission().catch(ignoreError);
    if (await enqueueStart()) {
      onStarted?.();
    }
    setIsStarting(false);
  }

  return (
    <Button
      icon={Play}
      isDisabled={!run.allowedActions.includes('start')}
      isLoading={isStarting}
      label="Start patrol"
      onPress={() => void startRun()}
    />
  );
}
