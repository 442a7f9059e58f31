import { useIsFocused } from '@react-navigation/native';

import {
  getNewerMuster,
  useGetMusterQuery,
  useGetOpenMustersQuery,
  type Muster,
} from '@/data/services/musters';
import { useUser } from '@/hooks/account/useUser';
import { useAppSelector } from '@/hooks/app/useStore';
import { useCachedQuery, type CachedQuery } from '@/hooks/data/useCachedQuery';
import { selectStoredMuster } from '@/store/slices/musters';

/** Covers a lost `muster:progress`, and a socket that is down. */
const POLLING_INTERVAL_MS = 10_000;

/**
 * The newest copy of a muster on this phone. A supervisor's phone polls for the counts.
 * Any other uses the open musters' query, so that opening the screen costs no request.
 */
export function useMuster(musterId: string): CachedQuery<Muster> {
  const isSupervisor = useUser().role === 'supervisor';
  const isFocused = useIsFocused();
  const stored = useAppSelector((state) => selectStoredMuster(state, musterId));
  const isOpen = stored?.closedAt === null;
  const isSkipped = isOpen && !isSupervisor;
  const { state: openState } = useCachedQuery(
    useGetOpenMustersQuery(undefined, { refetchOnMountOrArgChange: false }),
  );
  const { data, state } = useCachedQuery(
    useGetMusterQuery(musterId, {
      pollingInterval: isOpen && isFocused ? POLLING_INTERVAL_MS : 0,
      skip: isSkipped,
    }),
  );
  return {
    data: data ? getNewerMuster(data, stored) : stored,
    state: isSkipped ? openState : state,
  };
}
