import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { darkTheme } from '@/assets/theme';

/** The launcher icon, which keeps its colours in both themes. */
export function AppLogo({ size }: { size: number }): ReactElement {
  const { colors, tones } = darkTheme;
  return (
    <Svg aria-hidden height={size} viewBox="0 0 144 144" width={size}>
      <Rect fill={colors.surfaceRaised} height={144} rx={36} width={144} />
      <G transform="translate(24 24)">
        <Path
          d="M46 4.7a6 6 0 0 1 4 0l31 11a6 6 0 0 1 4 5.7V46c0 21-13.5 37.5-34.7 45.6a6.4 6.4 0 0 1-4.6 0C24.5 83.5 11 67 11 46V21.4a6 6 0 0 1 4-5.7z"
          fill={colors.onFill}
        />
        <Path
          d="M38 45h20v5h-3.5L59 74h-7l-1-9h-6l-1 9h-7l4.5-24H38z"
          fill={colors.background}
        />
        <Circle cx={48} cy={34} fill={tones.accent.fill} r={7} />
        <Path
          d="M36.5 27a13.5 13.5 0 0 0 0 14M59.5 27a13.5 13.5 0 0 1 0 14M29 24a21.5 21.5 0 0 0 0 20M67 24a21.5 21.5 0 0 1 0 20"
          fill="none"
          stroke={tones.accent.fill}
          strokeLinecap="round"
          strokeWidth={4}
        />
      </G>
    </Svg>
  );
}
