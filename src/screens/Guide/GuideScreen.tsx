import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Screen } from '@/components/templates/Screen';
import { PANIC_COUNTDOWN_SECONDS } from '@/hooks/alerts/usePanicCountdown';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useNotificationPromptOnExit } from '@/hooks/settings/useNotificationPromptOnExit';

import { PhoneSetup } from './PhoneSetup';
import { SosPractice } from './SosPractice';
import { TitlePractice } from './TitlePractice';

const STEPS = [
  {
    content: <SosPractice prompt="Tap this button" />,
    text: `You get ${PANIC_COUNTDOWN_SECONDS} seconds to cancel, then responders are called. The SOS in the corner is always real, even here.`,
    title: 'Tap SOS for help',
  },
  {
    content: <SosPractice prompt="Press and hold this button" />,
    text: 'Panic calls for help openly. Duress calls for help in secret, when someone is watching you. Both send at once.',
    title: 'Hold SOS to choose',
  },
  {
    content: <TitlePractice />,
    text: 'Five quick taps on the title of any screen, even this one, send a real duress alert. It shows only in My activity, as a “Status note” that reads “Seen” once someone responds.',
    title: 'Or tap the title',
  },
  {
    content: <PhoneSetup />,
    text: 'Allow these now. Watchpost never stops to ask during an emergency.',
    title: 'Set up this phone',
  },
] as const;

export function GuideScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const { content, text, title } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  useNotificationPromptOnExit();

  return (
    <Screen
      actions={
        <>
          {stepIndex === 0 ? (
            <Button
              label="Skip"
              onPress={() => navigation.goBack()}
              variant="outline"
            />
          ) : (
            <Button
              label="Previous"
              onPress={() => setStepIndex(stepIndex - 1)}
              variant="outline"
            />
          )}
          <Button
            label={isLastStep ? 'Done' : 'Next'}
            onPress={() =>
              isLastStep ? navigation.goBack() : setStepIndex(stepIndex + 1)
            }
          />
        </>
      }
      headerRight={
        <Badge label={`${stepIndex + 1} of ${STEPS.length}`} tone="accent" />
      }
      // Resets the scroll position and the practice state.
      key={stepIndex}
      title="Practice guide"
    >
      <ProgressBar
        label="Guide progress"
        progress={(stepIndex + 1) / STEPS.length}
      />
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
      {content}
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm, paddingVertical: spacing.sm },
});
