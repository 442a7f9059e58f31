import { useIsFocused } from '@react-navigation/native';

import {
  getNewerMuster,
  useGetMusterQuery,
  type Muster,
} from '@/data/services/musters';
import { useUser } from '@/hooks/account/useUser';
import { useAppSelector } from '@/hooks/app/useStore';
import { useCachedQuery, type CachedQuery } from '@/hooks/data/useCachedQuery';
import { selectStoredMuster } from '@/store/slices/musters';

/** Covers a lost `muster:progress`, and a socket that is down. */
const POLLING_INTERVAL_MS = 10_000;

/** The newest copy of a muster on this phone. Only a supervisor's phone polls. */
export function useMuster(musterId: string): CachedQuery<Muster> {
  const { role } = useUser();
  const isFocused = useIsFocused();
  const stored = useAppSelector((state) => selectStoredMuster(state, musterId));
  const isPolling =
    role === 'supervisor' && isFocused && stored?.closedAt === null;
  const { data, state } = useCachedQuery(
    useGetMusterQuery(musterId, {
      pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0,
    }),
  );
  return { data: data ? getNewerMuster(data, stored) : stored, state };
}
