import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';

export function ActionsBlockedBanner(): ReactElement {
  return (
    <Banner
      icon={Lock}
      message="You need a connection to approve, reject or check visitors in and out."
      tone="neutral"
    />
  );
}
