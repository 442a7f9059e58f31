import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Tone } from '@/assets/theme';

import { Icon } from './Icon';
import { TintedCircle } from './TintedCircle';

interface IconCircleProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconCircle({
  icon,
  size = 36,
  tone = 'accent',
}: IconCircleProps): ReactElement {
  return (
    <TintedCircle size={size} tone={tone}>
      <Icon icon={icon} size={Math.round(size / 2)} tone={tone} />
    </TintedCircle>
  );
}
