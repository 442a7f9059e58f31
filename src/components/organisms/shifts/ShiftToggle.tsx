import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { ToggleRow } from '@/components/molecules/ToggleRow';
import { useUser } from '@/hooks/account/useUser';
import { useNow } from '@/hooks/app/useNow';
import { useShift } from '@/hooks/shifts/useShift';
import { joinDetails } from '@/utils/text';
import { formatClockTime, formatDuration, getElapsedMs } from '@/utils/time';

import { SiteSheet } from './SiteSheet';

const MIN_DISPLAYED_DURATION_MS = 60_000;

function describeShift(startedAt: string, now: number): string {
  const elapsedMs = getElapsedMs(startedAt, now);
  return joinDetails(
    `Since ${formatClockTime(startedAt)}`,
    elapsedMs >= MIN_DISPLAYED_DURATION_MS && formatDuration(elapsedMs),
  );
}

export function ShiftToggle(): ReactElement {
  const { currentSiteId } = useUser();
  const { endShift, isSaving, shift, startShift } = useShift();
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const now = useNow();

  function toggleShift(shouldStart: boolean): void {
    if (!shouldStart) {
      endShift();
    } else if (currentSiteId) {
      startShift(currentSiteId);
    } else {
      setIsChoosingSite(true);
    }
  }

  return (
    <>
      <ToggleRow
        icon={Clock}
        isLoading={isSaving}
        isOn={shift !== null}
        label="On shift"
        onChange={toggleShift}
        subtitle={
          shift ? describeShift(shift.startedAt, now) : 'Turn on to get alerts'
        }
        tone="success"
      />
      <SiteSheet
        isOpen={isChoosingSite}
        onChange={startShift}
        onClose={() => setIsChoosingSite(false)}
      />
    </>
  );
}
