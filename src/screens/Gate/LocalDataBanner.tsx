import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import type { ListState } from '@/components/templates/ListScreen';

/** Explains a list that has rows although its request failed with nothing cached. */
export function LocalDataBanner({
  state: { errorMessage, onRefresh, staleSince },
}: {
  state: ListState;
}): ReactElement | null {
  return errorMessage === undefined || staleSince !== undefined ? null : (
    <Banner
      actionLabel="Retry"
      icon={WifiOff}
      message="Showing only what's saved on this phone."
      onPress={onRefresh}
    />
  );
}
