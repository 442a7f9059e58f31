import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch } from '@/hooks/app/useStore';
import type { ServerEvent } from '@/sockets/events';
import { receiveServerEvent } from '@/store/actions';

/** Calls `handler` for every event that the server pushes while the caller is mounted. */
export function useServerEvent(handler: (event: ServerEvent) => void): void {
  const dispatch = useAppDispatch();
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: receiveServerEvent,
          effect: (action) => handleEvent(action.payload),
        }),
      ),
    [dispatch],
  );
}
