import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '@/assets/theme';
import type { Visitor, VisitorStatus } from '@/data/services/visitors';

interface StatusBadge {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

export const STATUS_BADGES: Record<VisitorStatus, StatusBadge> = {
  approved: { icon: Check, label: 'Approved', tone: 'accent' },
  checked_in: { icon: LogIn, label: 'On-site', tone: 'success' },
  checked_out: { icon: LogOut, label: 'Departed', tone: 'neutral' },
  pending: { icon: Clock, label: 'Pending', tone: 'warning' },
  rejected: { icon: X, label: 'Rejected', tone: 'danger' },
};

export function getVisitorBadge({ isNoShow, status }: Visitor): StatusBadge {
  return isNoShow
    ? { icon: CalendarX, label: 'No-show', tone: 'neutral' }
    : STATUS_BADGES[status];
}
