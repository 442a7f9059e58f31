import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { ErrorState } from '@/components/molecules/ErrorState';
import { ListRow } from '@/components/molecules/ListRow';
import { ListSkeleton } from '@/components/molecules/ListSkeleton';
import { RowGroup } from '@/components/molecules/RowGroup';
import type { Readiness } from '@/hooks/settings/useReadiness';

import { CHECK_COPY } from './readinessCopy';

export function ReadinessList({
  checks,
  fixCheck,
  hasError,
  refreshChecks,
}: Readiness): ReactElement {
  if (hasError) {
    return (
      <ErrorState
        message="This phone's settings couldn't be read."
        onRetry={refreshChecks}
      />
    );
  }
  if (!checks) {
    return <ListSkeleton />;
  }
  const failingFirst = [...checks].sort(
    (a, b) => Number(a.isPassing) - Number(b.isPassing),
  );
  return (
    <RowGroup>
      {failingFirst.map(({ id, isPassing }) => {
        const { failingText, icon, passingText, title } = CHECK_COPY[id];
        const fixLabel = id === 'connection' ? 'Retry' : 'Fix';
        return (
          <ListRow
            icon={icon}
            key={id}
            subtitle={isPassing ? passingText : failingText}
            title={title}
            tone={isPassing ? 'success' : 'warning'}
            badge={
              isPassing ? (
                <Badge icon={Check} label="OK" tone="success" />
              ) : (
                <Button
                  accessibilityLabel={`${fixLabel} ${title}`}
                  label={fixLabel}
                  onPress={() => fixCheck(id)}
                  size="small"
                />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}
