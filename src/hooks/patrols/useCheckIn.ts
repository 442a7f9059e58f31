import { useState } from 'react';

import { useToast } from '@/components/overlays/useToast';
import {
  isCheckedIn,
  matchesCode,
  type LocalCheckpoint,
  type LocalRun,
} from '@/data/patrolRuns';
import type { CheckInRequest } from '@/data/services/patrols';
import { useDevice, useRuntime } from '@/hooks/app/useRuntime';
import { ignoreError, waitAtMost } from '@/utils/async';
import { normaliseQrValue } from '@/utils/qrValue';

import { useRunQueue } from './useRunQueue';

/** After this, the check-in is recorded without a location. */
export const FIX_TIMEOUT_MS = 10_000;

interface CheckInControl {
  handleCode: (code: string, details: { isTyped: boolean }) => void;
  isCodeUnknown: boolean;
  /** The checkpoints that have been scanned and are waiting for a fix. */
  locatingIds: string[];
}

export function useCheckIn(run: LocalRun): CheckInControl {
  const { haptics } = useDevice();
  const { location } = useRuntime();
  const { enqueueCheckIn } = useRunQueue(run);
  const displayToast = useToast();
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);
  const [locatingIds, setLocatingIds] = useState<string[]>([]);

  async function getLocation(): Promise<CheckInRequest['location']> {
    let result: CheckInRequest['location'] = null;
    const fixRequest = location.getFreshFix().then((fix) => {
      if (fix) {
        const { accuracyM, isMocked, lat, lng } = fix;
        result = { accuracyM, isMocked, lat, lng };
      }
    });
    await waitAtMost(fixRequest.catch(ignoreError), FIX_TIMEOUT_MS);
    return result;
  }

  async function recordCheckIn(
    { id, label }: LocalCheckpoint,
    scan: Omit<CheckInRequest, 'location'>,
  ): Promise<void> {
    setLocatingIds((ids) => [...ids, id]);
    // The scan is stored now, so that it survives a kill during the wait for a fix.
    const finalData = getLocation().then((fix) => ({ ...scan, location: fix }));
    if (await enqueueCheckIn(label, { ...scan, location: null }, finalData)) {
      const hasLocation = (await finalData).location !== null;
      haptics.trigger('success');
      displayToast(
        hasLocation
          ? { message: `Checked in at ${label}` }
          : {
              message: `Checked in at ${label}, without a location`,
              tone: 'warning',
            },
      );
    }
    setLocatingIds((ids) => ids.filter((otherId) => otherId !== id));
  }

  function handleCode(code: string, { isTyped }: { isTyped: boolean }): void {
    const checkpoint = run.checkpoints.find((item) => matchesCode(item, code));
    setIsCodeUnknown(!checkpoint);
    if (!checkpoint) {
      haptics.trigger('error');
      return;
    }
    if (locatingIds.includes(checkpoint.id)) {
      return;
    }
    if (isCheckedIn(checkpoint)) {
      displayToast({
        message: `Already checked in at ${checkpoint.label}`,
        tone: 'accent',
      });
    } else {
      void recordCheckIn(checkpoint, {
        at: new Date().toISOString(),
        code: normaliseQrValue(code),
        isTyped,
      });
    }
  }

  return { handleCode, isCodeUnknown, locatingIds };
}
