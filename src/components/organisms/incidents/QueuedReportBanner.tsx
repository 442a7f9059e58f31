import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { QueuedItem } from '@/store/slices/outbox';

export function QueuedReportBanner({
  item,
}: {
  item: QueuedItem;
}): ReactElement {
  const navigation = useAppNavigation();
  return item.failureReason === null ? (
    <Banner
      icon={CloudUpload}
      message="Saved on this phone. It sends by itself when there is a connection."
    />
  ) : (
    <Banner
      icon={CircleAlert}
      message={item.failureReason}
      onPress={() => navigation.navigate('Outbox')}
      title="This report wasn't accepted"
      tone="danger"
    />
  );
}
