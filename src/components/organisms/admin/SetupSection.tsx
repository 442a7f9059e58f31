import type { ReactElement } from 'react';

export function SetupSection(): ReactElement | null {
  return null;
}
