import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import { useAppSelector } from '@/hooks/app/useStore';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { selectIncidentDrafts } from '@/store/slices/incidentDraft';

export function DraftBanners(): ReactElement[] {
  const navigation = useAppNavigation();
  return useAppSelector(selectIncidentDrafts).map(({ alertId, id }) => (
    <Banner
      icon={PencilLine}
      key={id}
      message={
        alertId ? 'Unfinished report from an alert' : 'Unfinished report'
      }
      onPress={() =>
        navigation.navigate('NewIncident', alertId ? { alertId } : undefined)
      }
      tone="accent"
    />
  ));
}
