import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { Hero } from '@/components/molecules/Hero';
import { IosLimitBanner } from '@/components/organisms/readiness/IosLimitBanner';
import { ReadinessList } from '@/components/organisms/readiness/ReadinessList';
import { Screen } from '@/components/templates/Screen';
import { useReadiness } from '@/hooks/settings/useReadiness';
import { useTestNotification } from '@/hooks/settings/useTestNotification';
import { formatCount } from '@/utils/text';

function ReadinessSummary({
  failingCount,
}: {
  failingCount: number;
}): ReactElement {
  return failingCount === 0 ? (
    <Hero
      icon={ShieldCheck}
      message="This phone can send and receive alerts."
      title="Ready for alerts"
      tone="success"
    />
  ) : (
    <Hero
      icon={ShieldAlert}
      message="An alert may not get through on this phone."
      title={`${formatCount(failingCount, 'thing')} to fix`}
      tone="warning"
    />
  );
}

export function ReadinessScreen(): ReactElement {
  const readiness = useReadiness();
  const { result, sendTest } = useTestNotification();
  return (
    <Screen
      actions={
        <Button
          icon={BellRing}
          isLoading={result.status === 'waiting'}
          label="Send a test"
          onPress={sendTest}
        />
      }
      title="Alert readiness"
    >
      {readiness.checks && (
        <ReadinessSummary failingCount={readiness.failingCount} />
      )}
      {result.status === 'received' && (
        <Banner
          icon={CircleCheck}
          message="The test reached this phone."
          tone="success"
        />
      )}
      {result.status === 'failed' && (
        <Banner
          icon={CircleAlert}
          message={result.errorMessage}
          tone="danger"
        />
      )}
      <IosLimitBanner />
      <ReadinessList {...readiness} />
    </Screen>
  );
}
