import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '@/assets/theme';

/** One line of the Today card on Home. */
export interface TodayRow {
  icon: LucideIcon;
  onPress: () => void;
  subtitle: string;
  title: string;
  tone?: Tone;
}
