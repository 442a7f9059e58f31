import { useCallback, useEffect, useId, useRef } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { useOverlayController, type ConfirmOptions } from './OverlayContext';
import { useScreenBlur } from './useScreenBlur';

/** Returns a function that resolves to true on confirmation, and to false on cancel, blur or unmount. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const id = useId();
  const { removeLayer, setLayer } = useOverlayController();
  const pendingResolveRef = useRef<((isConfirmed: boolean) => void) | null>(
    null,
  );

  const settleRequest = useCallback(
    (isConfirmed: boolean) => {
      if (pendingResolveRef.current) {
        pendingResolveRef.current(isConfirmed);
        pendingResolveRef.current = null;
        removeLayer(id);
      }
    },
    [id, removeLayer],
  );

  useScreenBlur(() => {
    settleRequest(false);
  });
  useEffect(
    () => () => {
      settleRequest(false);
    },
    [settleRequest],
  );

  return useCallback(
    (options) =>
      new Promise((resolve) => {
        settleRequest(false);
        pendingResolveRef.current = resolve;
        setLayer(id, <ConfirmDialog {...options} onResult={settleRequest} />);
      }),
    [id, setLayer, settleRequest],
  );
}
