import type { ReactElement } from 'react';

import type { ListState } from '@/components/templates/ListScreen';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';
import { NotAllowedState } from './NotAllowedState';

/** What a detail screen shows while it has no record. */
export function QueryFallback({ state }: { state: ListState }): ReactElement {
  if (state.isForbidden) {
    return <NotAllowedState />;
  }
  return state.isLoading || state.errorMessage === undefined ? (
    <ListSkeleton />
  ) : (
    <ErrorState message={state.errorMessage} onRetry={state.onRefresh} />
  );
}
