import { useState } from 'react';

import type { Muster } from '@/data/services/musters';
import { useDevice } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectQueuedCheckIns } from '@/store/slices/musters';
import { matchesCodeHash, normaliseQrValue } from '@/utils/qrValue';

import { useMusterQueue } from './useMusterQueue';

export interface OwnCheckIn {
  checkIn(code?: string): void;
  /** Why the last attempt was refused, by the phone or by the server. */
  errorMessage: string | undefined;
  isSaving: boolean;
  /** A stored check-in is `sending` until its first attempt fails, then `unsent`. */
  status: 'absent' | 'present' | 'sending' | 'unsent';
}

export function useOwnCheckIn(muster: Muster): OwnCheckIn {
  const { haptics } = useDevice();
  const queue = useMusterQueue();
  const [isCodeWrong, setIsCodeWrong] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const item = useAppSelector(selectQueuedCheckIns).find(
    ({ groupId }) => groupId === muster.id,
  );

  async function checkIn(code?: string): Promise<void> {
    const isWrong =
      code !== undefined &&
      !matchesCodeHash(code, muster.siteId, muster.codeHash);
    setIsCodeWrong(isWrong);
    setIsSaving(!isWrong);
    const isStored =
      !isWrong && (await queue.checkIn(muster, code && normaliseQrValue(code)));
    setIsSaving(false);
    haptics.trigger(isStored ? 'success' : 'error');
  }

  function getStatus(): OwnCheckIn['status'] {
    if (muster.checkedInAt !== null) {
      return 'present';
    }
    if (item?.failureReason !== null) {
      return 'absent';
    }
    return item.attemptCount === 0 ? 'sending' : 'unsent';
  }

  return {
    checkIn: (code) => void checkIn(code),
    errorMessage: isCodeWrong
      ? `That isn't the assembly point code for ${muster.siteName}.`
      : (item?.failureReason ?? undefined),
    isSaving,
    status: getStatus(),
  };
}
