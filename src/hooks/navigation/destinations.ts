import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';

import type { Role } from '@/data/services/accounts';
import type { DestinationName } from '@/navigation/types';

export interface Destination {
  icon: LucideIcon;
  label: string;
  name: DestinationName;
  /** Absent when every role has the destination. */
  roles?: Role[];
}

/** In drawer order. */
const DESTINATIONS: Destination[] = [
  { icon: House, label: 'Home', name: 'Home' },
  { icon: Siren, label: 'Alerts', name: 'Alerts' },
  { icon: History, label: 'My activity', name: 'Activity' },
  { icon: Settings, label: 'Settings', name: 'Settings' },
];

export const TAB_NAMES: Record<Role, DestinationName[]> = {
  admin: ['Home', 'Alerts'],
  officer: ['Home', 'Alerts'],
  staff: ['Home', 'Alerts'],
  supervisor: ['Home', 'Alerts'],
};

export function getDestinations(role: Role): Destination[] {
  return DESTINATIONS.filter(({ roles }) => roles?.includes(role) ?? true);
}
