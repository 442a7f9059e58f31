import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkTheme, radii, spacing } from '@/assets/theme';
import { ViewfinderButton } from '@/components/molecules/ViewfinderButton';
import type { CameraViewProps } from '@/device/camera';
import { useIsCameraActive } from '@/hooks/camera/useIsCameraActive';

type CameraState = Pick<CameraViewProps, 'isActive' | 'isTorchOn'>;

interface ViewfinderProps {
  /** A `ViewfinderButton`, shown before the torch switch. */
  action: ReactNode;
  /** Drawn over the camera's image. */
  children: ReactNode;
  /** False hides the camera and the torch switch, and keeps the torch setting. */
  hasCamera: boolean;
  minHeight?: number;
  renderCamera: (state: CameraState) => ReactElement;
}

export function Viewfinder({
  action,
  children,
  hasCamera,
  minHeight,
  renderCamera,
}: ViewfinderProps): ReactElement {
  const isActive = useIsCameraActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={[styles.viewfinder, { minHeight }]}>
      {hasCamera && (
        <View style={StyleSheet.absoluteFill}>
          {renderCamera({ isActive, isTorchOn })}
        </View>
      )}
      {children}
      <View style={styles.controls}>
        {action}
        {hasCamera && (
          <ViewfinderButton
            icon={Flashlight}
            isLabelHidden
            isOn={isTorchOn}
            label="Torch"
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'flex-end',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  viewfinder: {
    backgroundColor: darkTheme.colors.surface,
    borderRadius: radii.card,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
});
