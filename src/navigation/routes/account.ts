import { ChangePasswordScreen } from '@/screens/Account/ChangePasswordScreen';
import { GuideScreen } from '@/screens/Guide/GuideScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { OutboxScreen } from '@/screens/Outbox/OutboxScreen';
import { ReadinessScreen } from '@/screens/Settings/ReadinessScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';

import type { AccountParams } from '../params/account';
import type { Routes } from '../types';

export const accountRoutes: Routes<AccountParams> = {
  ChangePassword: { component: ChangePasswordScreen },
  Guide: { component: GuideScreen },
  Home: { component: HomeScreen },
  Outbox: { component: OutboxScreen },
  Readiness: { component: ReadinessScreen },
  Settings: { component: SettingsScreen },
};
