import type { ReactElement } from 'react';

import { fonts, type Tone } from '@/assets/theme';
import { getInitials } from '@/utils/initials';

import { AppText } from './AppText';
import { TintedCircle } from './TintedCircle';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({
  name,
  size = 36,
  tone = 'accent',
}: AvatarProps): ReactElement {
  return (
    <TintedCircle size={size} tone={tone}>
      <AppText
        allowFontScaling={false}
        style={{
          fontFamily: fonts.bold,
          fontSize: size / 3,
          lineHeight: size / 2,
        }}
        tone={tone}
      >
        {getInitials(name)}
      </AppText>
    </TintedCircle>
  );
}
