import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';

import type { Role } from '@/data/services/accounts';
import type { DestinationName } from '@/navigation/types';

import { isAllowedForRole, type RoleRestricted } from './roles';

export interface Destination extends RoleRestricted {
  icon: LucideIcon;
  label: string;
  name: DestinationName;
}

/** In drawer order. */
const DESTINATIONS: Destination[] = [
  { icon: House, label: 'Home', name: 'Home' },
  {
    icon: LayoutDashboard,
    label: 'Dashboard',
    name: 'Dashboard',
    roles: ['supervisor'],
  },
  { icon: Siren, label: 'Alerts', name: 'Alerts' },
  {
    icon: Route,
    label: 'Patrols',
    name: 'Patrols',
    roles: ['officer', 'supervisor'],
  },
  {
    icon: CarFront,
    label: 'Gate',
    name: 'Gate',
    roles: ['officer', 'supervisor'],
  },
  {
    icon: Search,
    label: 'Vehicles',
    name: 'VehicleSearch',
    roles: ['officer', 'supervisor'],
  },
  { icon: FileText, label: 'Incidents', name: 'Incidents' },
  { icon: Users, label: 'Visitors', name: 'Visitors' },
  { icon: ClipboardCheck, label: 'Muster', name: 'Musters' },
  { icon: Phone, label: 'Contacts', name: 'Contacts' },
  { icon: SlidersHorizontal, label: 'Admin', name: 'Admin', roles: ['admin'] },
  { icon: History, label: 'My activity', name: 'Activity' },
  { icon: Settings, label: 'Settings', name: 'Settings' },
];

export const TAB_NAMES: Record<Role, DestinationName[]> = {
  admin: ['Home', 'Alerts', 'Incidents', 'Admin'],
  officer: ['Home', 'Alerts', 'Patrols', 'Gate', 'Incidents'],
  staff: ['Home', 'Alerts', 'Incidents', 'Contacts'],
  supervisor: ['Home', 'Dashboard', 'Alerts', 'Patrols', 'Incidents'],
};

export function getDestinations(role: Role): Destination[] {
  return DESTINATIONS.filter((destination) =>
    isAllowedForRole(destination, role),
  );
}
