import { useEffect, useState } from 'react';

import { toRequestError } from '@/data/errors';
import { useSendTestNotificationMutation } from '@/data/services/deliveries';
import { useUser } from '@/hooks/account/useUser';
import { useAppSelector } from '@/hooks/app/useStore';

export type TestResult =
  | { errorMessage: string; status: 'failed' }
  | { status: 'idle' | 'received' | 'waiting' };

const ARRIVAL_TIMEOUT_MS = 10_000;
const TIMEOUT_MESSAGE =
  "The test hasn't arrived. Check your connection and try again.";

/** A test passes only when the server's notice comes back to this phone. */
export function useTestNotification(): {
  result: TestResult;
  sendTest: () => void;
} {
  const userId = useUser().id;
  const [sendTestNotification, { error, isSuccess }] =
    useSendTestNotificationMutation();
  // The subject of a test notice is the user.
  const latestSequence = useAppSelector(
    (state) =>
      state.notifications.receipts.find(({ subjectId }) => subjectId === userId)
        ?.sequence ?? -1,
  );
  const [sequenceBeforeTest, setSequenceBeforeTest] = useState<number | null>(
    null,
  );
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = isSuccess
      ? setTimeout(() => setHasTimedOut(true), ARRIVAL_TIMEOUT_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isSuccess]);

  function getResult(): TestResult {
    if (sequenceBeforeTest === null) {
      return { status: 'idle' };
    }
    if (latestSequence > sequenceBeforeTest) {
      return { status: 'received' };
    }
    if (error) {
      return { errorMessage: toRequestError(error).message, status: 'failed' };
    }
    return hasTimedOut
      ? { errorMessage: TIMEOUT_MESSAGE, status: 'failed' }
      : { status: 'waiting' };
  }

  return {
    result: getResult(),
    sendTest() {
      setSequenceBeforeTest(latestSequence);
      setHasTimedOut(false);
      void sendTestNotification();
    },
  };
}
