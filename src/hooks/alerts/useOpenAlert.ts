import type { Alert } from '@/data/services/alerts';
import { useUser } from '@/hooks/account/useUser';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

/** Opens the raiser's screen for the user's own alert, and the detail otherwise. */
export function useOpenAlert(): (alert: Alert) => void {
  const navigation = useAppNavigation();
  const user = useUser();
  return ({ id: alertId, raisedBy }) =>
    navigation.navigate(raisedBy === user.id ? 'OwnAlert' : 'AlertDetail', {
      alertId,
    });
}
