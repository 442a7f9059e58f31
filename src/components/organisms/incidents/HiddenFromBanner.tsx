import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';

export function HiddenFromBanner({ name }: { name: string }): ReactElement {
  return (
    <Banner
      icon={EyeOff}
      message={`Hidden from ${name}, who raised the duress alert.`}
      tone="duress"
    />
  );
}
