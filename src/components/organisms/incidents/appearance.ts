import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Search from 'lucide-react-native/icons/search';
import SprayCan from 'lucide-react-native/icons/spray-can';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { Tone } from '@/assets/theme';
import { STATUS_LABELS } from '@/data/labels/incidents';
import type {
  IncidentCategory,
  IncidentSeverity,
  IncidentStatus,
} from '@/data/services/incidents';
import type { QueuedItem } from '@/store/slices/outbox';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const CATEGORY_ICONS: Record<IncidentCategory, LucideIcon> = {
  fire: Flame,
  injury: Bandage,
  other: FileText,
  theft: PackageOpen,
  trespass: Footprints,
  vandalism: SprayCan,
};

export const SEVERITY_TONES: Record<IncidentSeverity, Tone> = {
  critical: 'danger',
  high: 'warning',
  low: 'neutral',
  medium: 'accent',
};

export const STATUS_APPEARANCES: Record<IncidentStatus, Appearance> = {
  assigned: { icon: UserCheck, tone: 'accent' },
  closed: { icon: Check, tone: 'neutral' },
  escalated: { icon: Megaphone, tone: 'danger' },
  investigating: { icon: Search, tone: 'success' },
  open: { icon: CircleDot, tone: 'warning' },
};

export function getStatusBadge(
  status: IncidentStatus,
  outboxItem: QueuedItem | undefined,
): Appearance & { label: string } {
  if (!outboxItem) {
    return { ...STATUS_APPEARANCES[status], label: STATUS_LABELS[status] };
  }
  return outboxItem.failureReason === null
    ? { icon: CloudUpload, label: 'Not sent yet', tone: 'warning' }
    : { icon: CircleAlert, label: 'Not accepted', tone: 'danger' };
}
