import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import { useAppSelector } from '@/hooks/app/useStore';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { RAISE_KIND } from '@/runtime/alertRaising';
import { createQueuedItemsSelector } from '@/store/slices/outbox';

const selectUnsentPanics = createQueuedItemsSelector(RAISE_KIND);

export function UnsentPanicBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const item = useAppSelector(selectUnsentPanics).at(-1);
  return item ? (
    <Banner
      icon={CloudOff}
      message="Nobody has been told yet."
      onPress={() => navigation.navigate('OwnAlert', { alertId: item.groupId })}
      title="Your panic alert is not sent"
      tone="danger"
    />
  ) : null;
}
