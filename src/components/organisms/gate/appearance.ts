import type { LucideIcon } from 'lucide-react-native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { TextStyle } from 'react-native';

import { fonts, type Tone } from '@/assets/theme';
import type { GateDirection } from '@/data/services/gate';

export const DIRECTION_APPEARANCES: Record<
  GateDirection,
  { icon: LucideIcon; tone: Tone }
> = {
  entry: { icon: LogIn, tone: 'success' },
  exit: { icon: LogOut, tone: 'neutral' },
};

export const PLATE_TEXT_STYLE: TextStyle = {
  fontFamily: fonts.bold,
  fontSize: 22,
  letterSpacing: 1.5,
  lineHeight: 28,
};

/** Plates are large already, and all ten characters must stay on one line. */
export const MAX_PLATE_FONT_SCALE = 1.2;
