import type { ReactElement } from 'react';

export function PatrolSection(): ReactElement | null {
  return null;
}
