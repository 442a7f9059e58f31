import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useNow } from '@/hooks/app/useNow';
import { formatClockTime, formatDate } from '@/utils/time';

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
  const now = useNow();
  const dateText = formatDate(updatedAt, now);
  const clockText = formatClockTime(updatedAt);
  const timeText =
    dateText === formatDate(now, now) ? clockText : `${dateText}, ${clockText}`;
  const reason = isOffline ? "You're offline." : "Couldn't refresh.";
  return (
    <Banner
      icon={isOffline ? WifiOff : CloudOff}
      message={`${reason} Last updated ${timeText}.`}
    />
  );
}
