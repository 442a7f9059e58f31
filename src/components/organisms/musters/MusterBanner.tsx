import { useRoute } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import type { Muster } from '@/data/services/musters';
import { useUser } from '@/hooks/account/useUser';
import { useAppSelector } from '@/hooks/app/useStore';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import {
  selectOpenMusters,
  selectQueuedCheckIns,
} from '@/store/slices/musters';

const MUSTER_ROUTE_NAMES = ['Musters', 'MusterDetail'];

/** Shows until the user checks in. A supervisor then keeps a way back to the roll. */
export function MusterBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const route = useRoute();
  const user = useUser();
  const queuedCheckIns = useAppSelector(selectQueuedCheckIns);
  const musters = useAppSelector(selectOpenMusters);

  const isUserExpected = ({ isOnRoll, siteId }: Muster): boolean =>
    isOnRoll || siteId === user.currentSiteId;
  const hasCheckedIn = ({ checkedInAt, id }: Muster): boolean =>
    checkedInAt !== null ||
    queuedCheckIns.some(
      ({ failureReason, groupId }) => groupId === id && failureReason === null,
    );
  const dueMuster = musters.find(
    (muster) => isUserExpected(muster) && !hasCheckedIn(muster),
  );
  const muster =
    dueMuster ?? (user.role === 'supervisor' ? musters[0] : undefined);

  if (
    !muster ||
    user.mustChangePassword ||
    MUSTER_ROUTE_NAMES.includes(route.name)
  ) {
    return null;
  }
  const title = `Muster at ${muster.siteName}`;
  const openMuster = (): void =>
    navigation.navigate('MusterDetail', { musterId: muster.id });
  return dueMuster ? (
    <Banner
      icon={ClipboardCheck}
      isFilled
      tone="accent"
      message="Check in at the assembly point"
      onPress={openMuster}
      title={title}
    />
  ) : (
    <Banner icon={ClipboardCheck} message={title} onPress={openMuster} />
  );
}
