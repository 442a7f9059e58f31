import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';

import type { CheckId } from '@/hooks/settings/useReadiness';

interface CheckCopy {
  failingText: string;
  icon: LucideIcon;
  passingText: string;
  title: string;
}

export const CHECK_COPY: Record<CheckId, CheckCopy> = {
  alertChannel: {
    failingText: 'A panic would arrive without the siren',
    icon: Siren,
    passingText: 'A panic sounds the siren',
    title: 'Alert sound',
  },
  batteryOptimisation: {
    failingText: 'Battery saving can cut off alerts',
    icon: BatteryCharging,
    passingText: 'Stays connected in your pocket',
    title: 'Battery saving',
  },
  connection: {
    failingText: 'Check your mobile data or Wi-Fi',
    icon: Wifi,
    passingText: 'Connected to Watchpost',
    title: 'Connection',
  },
  doNotDisturb: {
    failingText: 'Do Not Disturb would silence alerts',
    icon: Moon,
    passingText: 'Alerts ring through it',
    title: 'Do Not Disturb',
  },
  fullScreenIntent: {
    failingText: "Alerts can't wake a locked phone",
    icon: Smartphone,
    passingText: 'Alerts wake a locked phone',
    title: 'Full-screen alerts',
  },
  location: {
    failingText: "Responders won't know where you are",
    icon: MapPin,
    passingText: 'Your alerts say where you are',
    title: 'Location',
  },
  notifications: {
    failingText: "You won't be told about alerts",
    icon: Bell,
    passingText: 'Allowed on this phone',
    title: 'Notifications',
  },
};
