import type { ReactElement } from 'react';

import { IosLimitBanner } from '@/components/organisms/readiness/IosLimitBanner';
import { ReadinessList } from '@/components/organisms/readiness/ReadinessList';
import { useReadiness } from '@/hooks/settings/useReadiness';

export function PhoneSetup(): ReactElement {
  const readiness = useReadiness();
  return (
    <>
      <IosLimitBanner />
      <ReadinessList {...readiness} />
    </>
  );
}
