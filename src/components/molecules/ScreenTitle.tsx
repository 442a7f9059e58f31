import { useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { ScreenChromeContext } from '@/components/ScreenChromeContext';

/** Beyond it, one word no longer fits beside a badge on a narrow phone. */
const MAX_TITLE_FONT_SCALE = 1.2;

/** No role, pressed state or tap sound: the gesture on the title must stay covert. */
export function ScreenTitle({ title }: { title: string }): ReactElement {
  const { onTitlePress } = useContext(ScreenChromeContext);
  return (
    <Pressable
      accessible={false}
      android_disableSound
      onPress={onTitlePress}
      style={styles.title}
      tabIndex={-1}
    >
      <AppText
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        numberOfLines={2}
        role="heading"
        selectable={false}
        variant="header"
      >
        {title}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
});
