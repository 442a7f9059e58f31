import {
  DrawerActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import {
  isValidElement,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, spacing } from '@/assets/theme';
import { IconButton } from '@/components/atoms/IconButton';
import { ScreenTitle } from '@/components/molecules/ScreenTitle';
import { ScreenChromeContext } from '@/components/ScreenChromeContext';

export interface ScreenHeaderProps {
  headerRight?: ReactNode;
  /** Forces a back button and replaces its action. */
  onBack?: () => void;
  title: string;
}

function NavigationButton({
  onBack,
}: Pick<ScreenHeaderProps, 'onBack'>): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const state = navigation.getState();
  const isInStack = state?.type === 'stack';
  if (onBack || (isInStack && state.routes[0]?.key !== route.key)) {
    return (
      <IconButton
        icon={ArrowLeft}
        label="Back"
        onPress={
          onBack ??
          (() => {
            navigation.goBack();
          })
        }
      />
    );
  }
  if (isInStack) {
    return <View style={styles.spacer} />;
  }
  return (
    <IconButton
      icon={Menu}
      label="Open menu"
      onPress={() => {
        navigation.dispatch(DrawerActions.openDrawer());
      }}
    />
  );
}

export function ScreenHeader({
  headerRight,
  onBack,
  title,
}: ScreenHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { banner } = useContext(ScreenChromeContext);
  const hasIconButton =
    isValidElement(headerRight) && headerRight.type === IconButton;
  return (
    <View style={{ paddingTop: top }}>
      <View style={styles.bar}>
        <NavigationButton onBack={onBack} />
        <ScreenTitle title={title} />
        <View style={[styles.right, hasIconButton && styles.iconButton]}>
          {headerRight}
        </View>
      </View>
      <View style={styles.banner}>{banner}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: HEADER_HEIGHT,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  // Aligns the glyph, rather than its touch target, with the screen margin.
  iconButton: { marginRight: -spacing.md },
  right: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.sm,
  },
  spacer: { width: spacing.md },
});
