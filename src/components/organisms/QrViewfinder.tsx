import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { darkTheme, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { ViewfinderButton } from '@/components/molecules/ViewfinderButton';
import { useDevice } from '@/hooks/app/useRuntime';
import { useIsCameraActive } from '@/hooks/camera/useIsCameraActive';

const TARGET_SIZE = 136;
const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

interface QrViewfinderProps {
  hasPermission: boolean;
  hint: string;
  onCode: (value: string) => void;
  onError: () => void;
  onTypePress: () => void;
}

export function QrViewfinder({
  hasPermission,
  hint,
  onCode,
  onError,
  onTypePress,
}: QrViewfinderProps): ReactElement {
  const { QrScannerView } = useDevice();
  const isActive = useIsCameraActive();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.viewfinder}>
      {hasPermission && (
        <View style={StyleSheet.absoluteFill}>
          <QrScannerView
            isActive={isActive}
            isTorchOn={isTorchOn}
            onCode={onCode}
            onError={onError}
          />
        </View>
      )}
      <View style={styles.hint}>
        <AppText color="onFill" isCentered variant="metadata">
          {hint}
        </AppText>
      </View>
      <View style={styles.target}>
        <Svg height={TARGET_SIZE} viewBox="0 0 100 100" width={TARGET_SIZE}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={darkTheme.colors.onFill}
            strokeLinecap="round"
            strokeWidth={2.5}
          />
        </Svg>
      </View>
      <View style={styles.controls}>
        <ViewfinderButton
          icon={Keyboard}
          label="Type the code"
          onPress={onTypePress}
        />
        <ViewfinderButton
          icon={Flashlight}
          isLabelHidden
          isOn={isTorchOn}
          label="Torch"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  hint: {
    alignSelf: 'center',
    backgroundColor: darkTheme.colors.scrim,
    borderRadius: radii.card,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  target: { alignItems: 'center', pointerEvents: 'none' },
  viewfinder: {
    backgroundColor: darkTheme.colors.surface,
    borderRadius: radii.card,
    gap: spacing.lg,
    overflow: 'hidden',
    padding: spacing.md,
  },
});
