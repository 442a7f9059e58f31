import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Flame from 'lucide-react-native/icons/flame';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';

import type { Tone } from '@/assets/theme';
import type { Schemas } from '@/data/types';

export const SERVICE_APPEARANCES: Record<
  Schemas['ContactService'],
  { icon: LucideIcon; tone: Tone }
> = {
  all: { icon: Siren, tone: 'danger' },
  fire: { icon: Flame, tone: 'danger' },
  medical: { icon: Ambulance, tone: 'success' },
  police: { icon: Shield, tone: 'accent' },
  road_safety: { icon: TrafficCone, tone: 'warning' },
};
