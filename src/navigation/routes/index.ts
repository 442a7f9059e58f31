import type { ComponentType } from 'react';

import type { Me } from '@/data/services/accounts';
import { isAllowedForRole } from '@/hooks/navigation/roles';

import type { Routes, ScreenParams } from '../types';
import { accountRoutes } from './account';
import { adminRoutes } from './admin';
import { alertRoutes } from './alerts';
import { contactRoutes } from './contacts';
import { dashboardRoutes } from './dashboard';
import { gateRoutes } from './gate';
import { incidentRoutes } from './incidents';
import { musterRoutes } from './musters';
import { patrolRoutes } from './patrols';
import { visitorRoutes } from './visitors';

export type RouteName = keyof ScreenParams;

export const ROUTES: Routes<ScreenParams> = {
  ...accountRoutes,
  ...alertRoutes,
  ...adminRoutes,
  ...contactRoutes,
  ...dashboardRoutes,
  ...gateRoutes,
  ...incidentRoutes,
  ...musterRoutes,
  ...patrolRoutes,
  ...visitorRoutes,
};

/** The first is the initial route. The second keeps the SOS button useful. */
const PASSWORD_CHANGE_ROUTES: RouteName[] = ['ChangePassword', 'OwnAlert'];

export function getAllowedRouteNames(user: Me): RouteName[] {
  if (user.mustChangePassword) {
    return PASSWORD_CHANGE_ROUTES;
  }
  return (Object.keys(ROUTES) as RouteName[]).filter((name) =>
    isAllowedForRole(ROUTES[name], user.role),
  );
}

/** `Routes` has checked each component against its own parameters. */
export function getRouteComponent(name: RouteName): ComponentType {
  return ROUTES[name].component as ComponentType;
}
