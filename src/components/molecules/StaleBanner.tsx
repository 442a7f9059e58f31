import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import { Banner } from './Banner';

interface StaleBannerProps {
  isOffline?: boolean;
  /** Milliseconds since the epoch. */
  updatedAt: number;
}

export function StaleBanner({
  isOffline = true,
  updatedAt,
}: StaleBannerProps): ReactElement {
  const time = DateTime.fromMillis(updatedAt, { locale: 'en-GB' });
  const timeText = time.toFormat(
    time.hasSame(DateTime.now(), 'day') ? 'HH:mm' : 'd LLL, HH:mm',
  );
  const reason = isOffline ? "You're offline." : "Couldn't refresh.";
  return (
    <Banner
      icon={isOffline ? WifiOff : CloudOff}
      message={`${reason} Last updated ${timeText}.`}
    />
  );
}
