import type { ReactElement } from 'react';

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

/** A row's subtitle, which ends with the run's flags in the warning colour. */
export function RunDetails({
  flaggedCount,
  text,
}: RunDetailsProps): ReactElement {
  return (
    <>
      {text}
      {flaggedCount > 0 && ' · '}
      {flaggedCount > 0 && (
        <AppText tone="warning" variant="metadata">
          {`${flaggedCount}\u00a0flagged`}
        </AppText>
      )}
    </>
  );
}
