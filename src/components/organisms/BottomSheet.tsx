import type { ReactElement } from 'react';

import { Portal } from '@/components/overlays/Portal';
import {
  SheetSurface,
  type SheetSurfaceProps,
} from '@/components/overlays/SheetSurface';
import { useScreenBlur } from '@/components/overlays/useScreenBlur';

interface BottomSheetProps extends SheetSurfaceProps {
  isOpen: boolean;
}

export function BottomSheet({
  isOpen,
  ...surfaceProps
}: BottomSheetProps): ReactElement | null {
  useScreenBlur(() => {
    if (isOpen) {
      surfaceProps.onClose();
    }
  });
  return isOpen ? (
    <Portal>
      <SheetSurface {...surfaceProps} />
    </Portal>
  ) : null;
}
