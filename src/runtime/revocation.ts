import type { AxiosRequestConfig } from 'axios';

import { formatBearer } from '@/data/client';
import { toRequestError } from '@/data/errors';
import type { OutboxItem } from '@/outbox/types';

import type { RuntimeContext } from './context';
import { createRetryLoop } from './retryLoop';

type Dependencies = Pick<RuntimeContext, 'client' | 'device'>;

/** Sign-out must leave no token stored, so the retries end with the process. */
function postUntilAnswered(
  { client, device }: Dependencies,
  request: AxiosRequestConfig,
): void {
  const runAttempt = createRetryLoop(device.lifecycle, async () => {
    try {
      await client.anonymous.request({ ...request, method: 'POST' });
      return true;
    } catch (error) {
      const { status } = toRequestError(error);
      return status !== null && status < 500;
    }
  });
  void runAttempt();
}

/** The server also ends the user's shift, if this was their last session. */
export function revokeSession(
  dependencies: Dependencies,
  refreshToken: string,
): void {
  postUntilAnswered(dependencies, {
    data: { refreshToken },
    url: '/auth/sign-out',
  });
}

/** Revokes `alertToken`, unless one of `items` is still waiting to use it. */
export function revokeUnusedAlertToken(
  dependencies: Dependencies,
  alertToken: string,
  items: OutboxItem[],
): void {
  const isNeeded = items.some(
    (item) => item.alertToken === alertToken && item.failureReason === null,
  );
  if (!isNeeded) {
    postUntilAnswered(dependencies, {
      headers: { Authorization: formatBearer(alertToken) },
      url: '/auth/alert-token/revoke',
    });
  }
}
