import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  fonts,
  radii,
  spacing,
  TAB_BAR_HEIGHT,
  useTheme,
} from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { useUser } from '@/hooks/account/useUser';
import { useAppSelector } from '@/hooks/app/useStore';
import { getDestinations } from '@/hooks/navigation/destinations';
import { selectActiveAlerts } from '@/store/slices/liveAlerts';
import { formatCount } from '@/utils/text';

export function TabBar({
  insets,
  navigation,
  state,
}: BottomTabBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const destinations = getDestinations(useUser().role);
  const openAlertCount = useAppSelector(
    (rootState) => selectActiveAlerts(rootState).length,
  );
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const destination = destinations.find(
          ({ name }) => name === route.name,
        );
        const label = destination?.label ?? route.name;
        const isFocused = index === state.index;
        const color = isFocused ? 'accent' : 'textSecondary';
        const hasOpenAlerts = route.name === 'Alerts' && openAlertCount > 0;

        function selectTab(): void {
          const event = navigation.emit({
            canPreventDefault: true,
            target: route.key,
            type: 'tabPress',
          });
          if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            accessibilityHint={
              hasOpenAlerts
                ? formatCount(openAlertCount, 'open alert')
                : undefined
            }
            accessibilityLargeContentTitle={label}
            accessibilityShowsLargeContentViewer
            aria-selected={isFocused}
            key={route.key}
            label={label}
            onPress={selectTab}
            role="tab"
            style={styles.tab}
          >
            {isFocused && (
              <View
                style={[styles.indicator, { backgroundColor: colors.accent }]}
              />
            )}
            {destination && (
              <Icon color={color} icon={destination.icon} size={24} />
            )}
            {hasOpenAlerts && (
              <View
                style={[
                  styles.dot,
                  {
                    backgroundColor: tones.danger.fill,
                    borderColor: colors.background,
                  },
                ]}
              />
            )}
            {/* The bar's height is fixed, so iOS offers its large content viewer instead of scaling. */}
            <AppText
              allowFontScaling={false}
              color={color}
              numberOfLines={1}
              style={isFocused && styles.focusedLabel}
              variant="caption"
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  dot: {
    borderRadius: radii.round,
    borderWidth: 2,
    height: 14,
    left: '50%',
    marginLeft: spacing.xs,
    position: 'absolute',
    top: 7,
    width: 14,
  },
  focusedLabel: { fontFamily: fonts.semiBold },
  indicator: {
    borderRadius: radii.round,
    height: 3,
    position: 'absolute',
    top: -1,
    width: 46,
  },
  tab: { alignItems: 'center', flex: 1, gap: spacing.xs + 2, paddingTop: 11 },
});
