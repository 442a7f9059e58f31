import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({
  message,
  onRetry,
  title = "Couldn't load this",
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      action={{ icon: RotateCw, label: 'Retry', onPress: onRetry }}
      hint={message}
      icon={TriangleAlert}
      title={title}
      tone="warning"
    />
  );
}
