import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import { useDevice } from '@/hooks/app/useRuntime';

export function IosLimitBanner(): ReactElement | null {
  return useDevice().config.platform === 'ios' ? (
    <Banner
      icon={Info}
      message="On iPhone, keep Watchpost open. In the background it can't receive alerts, or send one that is waiting."
      tone="accent"
    />
  ) : null;
}
