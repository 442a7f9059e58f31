import type { ComponentType } from 'react';

import { SetupSection } from '@/components/organisms/admin/SetupSection';
import { ActiveAlertsSection } from '@/components/organisms/alerts/ActiveAlertsSection';
import { PatrolSection } from '@/components/organisms/patrols/PatrolSection';
import type { RoleRestricted } from '@/hooks/navigation/roles';

import { QuickActionsSection } from './QuickActionsSection';
import { TodaySection } from './TodaySection';
import { UserSection } from './UserSection';
import { WarningsSection } from './WarningsSection';

interface HomeSection extends RoleRestricted {
  /** Fetches its own data, and renders null when it has nothing to show. */
  component: ComponentType;
  key: string;
}

/** In display order. */
export const HOME_SECTIONS: HomeSection[] = [
  { component: ActiveAlertsSection, key: 'activeAlerts' },
  { component: WarningsSection, key: 'warnings' },
  { component: SetupSection, key: 'setup', roles: ['admin'] },
  { component: UserSection, key: 'user' },
  { component: QuickActionsSection, key: 'quickActions' },
  { component: PatrolSection, key: 'patrol', roles: ['officer', 'supervisor'] },
  { component: TodaySection, key: 'today' },
];
