import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';

export function DuressWarning(): ReactElement {
  return (
    <Banner
      icon={PhoneOff}
      message="Do not call or message. Approach quietly."
      tone="duress"
    />
  );
}
