import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { RoleRestricted } from '@/hooks/navigation/roles';

import type { AccountParams } from './params/account';
import type { AdminParams } from './params/admin';
import type { AlertParams } from './params/alerts';
import type { ContactParams } from './params/contacts';
import type { DashboardParams } from './params/dashboard';
import type { GateParams } from './params/gate';
import type { IncidentParams } from './params/incidents';
import type { MusterParams } from './params/musters';
import type { PatrolParams } from './params/patrols';
import type { VisitorParams } from './params/visitors';

export type ScreenParams = AccountParams &
  AlertParams &
  AdminParams &
  ContactParams &
  DashboardParams &
  GateParams &
  IncidentParams &
  MusterParams &
  PatrolParams &
  VisitorParams;

/** The screens that open without parameters, and so can be a tab or a drawer item. */
export type DestinationName = {
  [Name in keyof ScreenParams]: undefined extends ScreenParams[Name]
    ? Name
    : never;
}[keyof ScreenParams];

export type TabParams = Pick<ScreenParams, DestinationName>;

export type DrawerParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type RootParams = ScreenParams & {
  Main: NavigatorScreenParams<DrawerParams> | undefined;
};

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: { params: ScreenParams[Name] };
}

/** A feature's screens. A route with `roles` is registered for those roles only. */
export type Routes<Params> = {
  [Name in keyof Params]: RoleRestricted & {
    component: ComponentType<{ route: { params: Params[Name] } }>;
  };
};
