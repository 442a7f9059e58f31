import { createAction, prepareAutoBatched } from '@reduxjs/toolkit';

import type { ServerEvent } from '@/sockets/events';

/** Resets every slice that belongs to an account. */
export const clearAccountState = createAction('clearAccountState');

/** Dispatched for every event that the server pushes. */
export const receiveServerEvent =
  createAction<ServerEvent>('receiveServerEvent');

/** Dispatched when the server accepts an outbox item of the signed-in user. */
export const completeOutboxItem = createAction(
  'completeOutboxItem',
  prepareAutoBatched<{ groupId: string; kind: string; response: unknown }>(),
);

/** Dispatched when the user discards an outbox item without sending it. */
export const discardOutboxItem = createAction<{
  groupId: string;
  kind: string;
}>('discardOutboxItem');
