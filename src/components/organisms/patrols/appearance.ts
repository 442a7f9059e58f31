import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '@/assets/theme';
import type { PatrolRunSummary, PatrolStatus } from '@/data/services/patrols';

interface Appearance {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

const STATUS_APPEARANCES: Record<PatrolStatus, Appearance> = {
  completed: { icon: Check, label: 'Complete', tone: 'success' },
  in_progress: { icon: Footprints, label: 'In progress', tone: 'accent' },
  missed: { icon: X, label: 'Missed', tone: 'danger' },
  scheduled: { icon: Clock, label: 'Scheduled', tone: 'neutral' },
};

export function getRunAppearance(run: PatrolRunSummary): Appearance {
  return run.status === 'completed' && run.checkedInCount < run.checkpointCount
    ? { icon: CircleDashed, label: 'Partial', tone: 'warning' }
    : STATUS_APPEARANCES[run.status];
}
