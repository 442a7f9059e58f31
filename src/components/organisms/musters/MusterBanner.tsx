import type { ReactElement } from 'react';

export function MusterBanner(): ReactElement | null {
  return null;
}
