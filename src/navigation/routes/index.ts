import type { ComponentType } from 'react';

import type { Me } from '@/data/services/accounts';

import type { Routes, ScreenParams } from '../types';
import { accountRoutes } from './account';
import { alertRoutes } from './alerts';

export type RouteName = keyof ScreenParams;

export const ROUTES: Routes<ScreenParams> = {
  ...accountRoutes,
  ...alertRoutes,
};

/** The first is the initial route. The second keeps the SOS button useful. */
const PASSWORD_CHANGE_ROUTES: RouteName[] = ['ChangePassword', 'OwnAlert'];

export function getAllowedRouteNames(user: Me): RouteName[] {
  if (user.mustChangePassword) {
    return PASSWORD_CHANGE_ROUTES;
  }
  return (Object.keys(ROUTES) as RouteName[]).filter(
    (name) => ROUTES[name].roles?.includes(user.role) ?? true,
  );
}

/** `Routes` has checked each component against its own parameters. */
export function getRouteComponent(name: RouteName): ComponentType {
  return ROUTES[name].component as ComponentType;
}
