import { useId, useLayoutEffect, type ReactNode } from 'react';

import { useOverlayController } from './OverlayContext';

/** Renders `children` full screen in the OverlayProvider. They see that provider's contexts only. */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const { removeLayer, setLayer } = useOverlayController();
  // A layout effect, so that a controlled input in the layer updates in the same frame.
  useLayoutEffect(() => {
    setLayer(id, children);
  }, [children, id, setLayer]);
  useLayoutEffect(
    () => () => {
      removeLayer(id);
    },
    [id, removeLayer],
  );
  return null;
}
