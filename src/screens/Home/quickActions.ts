import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';

import type { Destination } from '@/hooks/navigation/destinations';

/** Most useful first. Home shows the first four that the user's role has. */
export const QUICK_ACTIONS: Destination[] = [
  { icon: Siren, label: 'All alerts', name: 'Alerts' },
  { icon: History, label: 'Activity', name: 'Activity' },
  { icon: ShieldCheck, label: 'Readiness', name: 'Readiness' },
  { icon: GraduationCap, label: 'Practise', name: 'Guide' },
];
