import { useState, type ReactElement } from 'react';

import { AlertChoiceSheet } from '@/components/organisms/alerts/AlertChoiceSheet';
import { PanicCountdown } from '@/components/organisms/alerts/PanicCountdown';
import { SosButton } from '@/components/organisms/alerts/SosButton';
import { useToast } from '@/components/overlays/useToast';
import type { AlertType } from '@/data/services/alerts';

import { PracticeArea } from './PracticeArea';

type Stage = 'choice' | 'countdown';

const FEEDBACK: Record<AlertType, string> = {
  duress:
    "That's a duress alert. For real, the sheet closes and your phone shows nothing.",
  panic: "That's a panic alert. For real, you would now see who is coming.",
};

export function SosPractice({ prompt }: { prompt: string }): ReactElement {
  const displayToast = useToast();
  const [stage, setStage] = useState<Stage | null>(null);
  const [feedback, setFeedback] = useState<string>();

  function openStage(nextStage: Stage): void {
    // The countdown and the sheet are the real ones, so the toast marks them as practice.
    displayToast({
      message: 'Practice only. Nothing is sent.',
      tone: 'accent',
    });
    setFeedback(undefined);
    setStage(nextStage);
  }

  function finishPractice(type: AlertType): void {
    setStage(null);
    setFeedback(FEEDBACK[type]);
  }

  return (
    <>
      <PracticeArea feedback={feedback} prompt={prompt}>
        <SosButton
          label="Practice button"
          onAction={finishPractice}
          onLongPress={() => openStage('choice')}
          onPress={() => openStage('countdown')}
        />
      </PracticeArea>
      {stage === 'countdown' && (
        <PanicCountdown
          onCancel={() => setStage(null)}
          onSend={() => finishPractice('panic')}
        />
      )}
      {stage === 'choice' && (
        <AlertChoiceSheet
          onChoose={finishPractice}
          onClose={() => setStage(null)}
        />
      )}
    </>
  );
}
