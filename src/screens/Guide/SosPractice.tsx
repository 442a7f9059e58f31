import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { ALERT_TYPE_APPEARANCES } from '@/components/organisms/alerts/appearance';
import { SosButton } from '@/components/organisms/alerts/SosButton';
import type { AlertType } from '@/data/services/alerts';

import { PracticeArea } from './PracticeArea';
import { PracticeCountdown } from './PracticeCountdown';

type Stage = 'button' | 'choice' | 'countdown';

const FEEDBACK: Record<AlertType, string> = {
  duress: "That's a duress alert. For real, your phone would show nothing.",
  panic: "That's a panic alert. For real, you would now see who is coming.",
};

/** Stays inside the practice area: a full-screen copy could be mistaken for the real SOS. */
export function SosPractice({ prompt }: { prompt: string }): ReactElement {
  const [stage, setStage] = useState<Stage>('button');
  const [practisedType, setPractisedType] = useState<AlertType | null>(null);
  const prompts = {
    button: prompt,
    choice: 'Now choose one',
    countdown: 'It sends by itself at zero',
  };

  function finishPractice(type: AlertType | null): void {
    setStage('button');
    setPractisedType(type);
  }

  return (
    <PracticeArea
      feedback={
        stage === 'button' && practisedType
          ? FEEDBACK[practisedType]
          : undefined
      }
      prompt={prompts[stage]}
    >
      {stage === 'button' && (
        <SosButton
          label="Practice button"
          onAction={finishPractice}
          onLongPress={() => setStage('choice')}
          onPress={() => setStage('countdown')}
        />
      )}
      {stage === 'countdown' && (
        <PracticeCountdown
          onCancel={() => finishPractice(null)}
          onSend={() => finishPractice('panic')}
        />
      )}
      {stage === 'choice' && (
        <View style={styles.choices}>
          <Button
            icon={ALERT_TYPE_APPEARANCES.panic.icon}
            label="Panic"
            onPress={() => finishPractice('panic')}
            size="large"
            tone="danger"
          />
          <Button
            icon={ALERT_TYPE_APPEARANCES.duress.icon}
            label="Duress"
            onPress={() => finishPractice('duress')}
            variant="outline"
          />
        </View>
      )}
    </PracticeArea>
  );
}

const styles = StyleSheet.create({
  choices: { alignSelf: 'stretch', gap: spacing.md },
});
