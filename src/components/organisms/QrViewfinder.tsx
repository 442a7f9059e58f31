import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { darkTheme, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { ViewfinderButton } from '@/components/molecules/ViewfinderButton';
import { useDevice } from '@/hooks/app/useRuntime';

import { Viewfinder } from './Viewfinder';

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
  return (
    <Viewfinder
      action={
        <ViewfinderButton
          icon={Keyboard}
          label="Type the code"
          onPress={onTypePress}
        />
      }
      hasCamera={hasPermission}
      renderCamera={(state) => (
        <QrScannerView {...state} onCode={onCode} onError={onError} />
      )}
    >
      <View style={styles.guide}>
        <View style={styles.hint}>
          <AppText color="onFill" isCentered variant="metadata">
            {hint}
          </AppText>
        </View>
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
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  guide: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  hint: {
    backgroundColor: darkTheme.colors.scrim,
    borderRadius: radii.card,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
});
