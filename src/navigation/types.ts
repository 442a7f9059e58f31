import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { Role } from '@/data/services/accounts';

import type { AccountParams } from './params/account';
import type { AlertParams } from './params/alerts';

export type ScreenParams = AccountParams & AlertParams;

/** The screens that open without parameters, and so can be a tab or a drawer item. */
export type DestinationName = {
  [Name in keyof ScreenParams]: undefined extends ScreenParams[Name]
    ? Name
    : never;
}[keyof ScreenParams];

export type TabParams = Record<DestinationName, undefined>;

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
  [Name in keyof Params]: {
    component: ComponentType<{ route: { params: Params[Name] } }>;
    roles?: Role[];
  };
};
