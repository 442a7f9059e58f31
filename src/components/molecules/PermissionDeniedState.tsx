import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';

import { EmptyState } from './EmptyState';

interface PermissionDeniedStateProps {
  /** The manual way to do the same job. */
  alternative?: { label: string; onPress: () => void };
  icon: LucideIcon;
  onOpenSettings: () => void;
  reason: string;
  title: string;
}

export function PermissionDeniedState({
  alternative,
  icon,
  onOpenSettings,
  reason,
  title,
}: PermissionDeniedStateProps): ReactElement {
  return (
    <EmptyState
      action={{ label: 'Open settings', onPress: onOpenSettings }}
      hint={reason}
      icon={icon}
      title={title}
      tone="warning"
    >
      {alternative && <Button {...alternative} tone="accent" variant="plain" />}
    </EmptyState>
  );
}
