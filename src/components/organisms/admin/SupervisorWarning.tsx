import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import type { AdminOverview } from '@/data/services/admin';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

const MIN_SUPERVISOR_COUNT = 2;

export function SupervisorWarning({
  overview: { supervisorCount },
}: {
  overview: AdminOverview;
}): ReactElement | null {
  const navigation = useAppNavigation();
  if (supervisorCount >= MIN_SUPERVISOR_COUNT) {
    return null;
  }
  return (
    <Banner
      icon={TriangleAlert}
      message="A supervisor's own alert needs another supervisor to receive it."
      onPress={() => navigation.navigate('AdminUsers', {})}
      title={
        supervisorCount === 0
          ? 'Add two supervisors'
          : 'Add a second supervisor'
      }
    />
  );
}
