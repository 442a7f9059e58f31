import type { ReactElement } from 'react';

import { SyncBadge } from '@/components/organisms/SyncBadge';
import { Screen } from '@/components/templates/Screen';
import { useUser } from '@/hooks/account/useUser';
import { useAppSelector } from '@/hooks/app/useStore';
import { useRefreshAll } from '@/hooks/home/useRefreshAll';
import { isAllowedForRole } from '@/hooks/navigation/roles';
import { selectCurrentSite } from '@/store/selectors';

import { HOME_SECTIONS } from './sections';

export function HomeScreen(): ReactElement {
  const { organisationName, role } = useUser();
  const site = useAppSelector(selectCurrentSite);
  const refresh = useRefreshAll();
  const sections = HOME_SECTIONS.filter((section) =>
    isAllowedForRole(section, role),
  );
  return (
    <Screen
      headerRight={<SyncBadge />}
      title={site?.name ?? organisationName}
      {...refresh}
    >
      {sections.map(({ component: Section, key }) => (
        <Section key={key} />
      ))}
    </Screen>
  );
}
