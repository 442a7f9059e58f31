import { useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { ScreenChromeContext } from '@/components/ScreenChromeContext';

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
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.5}
        minimumFontScale={0.8}
        numberOfLines={1}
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
  title: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
