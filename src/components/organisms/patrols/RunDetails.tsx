import type { ReactElement } from 'react';

import { MAX_LABEL_FONT_SCALE } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { joinDetails } from '@/utils/text';

interface RunDetailsProps {
  flaggedCount: number;
  text: string;
}

export function describeRunDetails({
  flaggedCount,
  text,
}: RunDetailsProps): string {
  return joinDetails(text, flaggedCount > 0 && `${flaggedCount} flagged`);
}

/** A row's subtitle, with the run's flags on a second line, in the warning colour. */
export function RunDetails({
  flaggedCount,
  text,
}: RunDetailsProps): ReactElement {
  return (
    <>
      {text}
      {flaggedCount > 0 && (
        <AppText
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          tone="warning"
          variant="metadata"
        >
          {`\n${flaggedCount} flagged`}
        </AppText>
      )}
    </>
  );
}
