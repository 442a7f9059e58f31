import FilePlus from 'lucide-react-native/icons/file-plus';
import History from 'lucide-react-native/icons/history';
import Phone from 'lucide-react-native/icons/phone';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';

import type { Destination } from '@/hooks/navigation/destinations';

/** Most useful first. Home shows the first four that the user's role has. */
export const QUICK_ACTIONS: Destination[] = [
  {
    icon: ScanLine,
    label: 'Log vehicle',
    name: 'Gate',
    roles: ['officer', 'supervisor'],
  },
  { icon: FilePlus, label: 'Report', name: 'NewIncident' },
  { icon: Users, label: 'Visitors', name: 'Visitors' },
  { icon: Phone, label: 'Contacts', name: 'Contacts' },
  { icon: History, label: 'Activity', name: 'Activity' },
];
