import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import VolumeOff from 'lucide-react-native/icons/volume-off';

import type { Tone } from '@/assets/theme';
import { needsVerification } from '@/data/labels/alerts';
import type { Alert, AlertType } from '@/data/services/alerts';
import type { Schemas } from '@/data/types';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const ALERT_TYPE_APPEARANCES: Record<AlertType, Appearance> = {
  duress: { icon: VolumeOff, tone: 'duress' },
  panic: { icon: Siren, tone: 'danger' },
};

export const INSTRUCTION_ICONS: Record<Schemas['Instruction'], LucideIcon> = {
  evacuate: DoorOpen,
  lock_down: Lock,
  shelter: House,
  stay_alert: Eye,
};

const STATUS_BADGES: Record<Alert['status'], Appearance & { label: string }> = {
  acknowledged: { icon: Check, label: 'Acknowledged', tone: 'warning' },
  escalated: { icon: Megaphone, label: 'Escalated', tone: 'danger' },
  open: { icon: CircleAlert, label: 'Open', tone: 'danger' },
  resolved: { icon: Check, label: 'Resolved', tone: 'neutral' },
  safe: { icon: ShieldCheck, label: 'Safe', tone: 'success' },
};

export function getStatusBadge(alert: Alert): Appearance & { label: string } {
  return needsVerification(alert)
    ? { icon: Eye, label: 'Unverified', tone: 'warning' }
    : STATUS_BADGES[alert.status];
}
