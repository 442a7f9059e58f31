import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { ScreenParams } from '@/navigation/types';

/** Opens Incidents, which is a tab for every role, with the given scope and filters. */
export function useOpenIncidentList(): (
  params: ScreenParams['Incidents'],
) => void {
  const navigation = useAppNavigation();
  return (params) =>
    navigation.navigate(
      'Main',
      { params: { params, screen: 'Incidents' }, screen: 'Tabs' },
      { pop: true },
    );
}
