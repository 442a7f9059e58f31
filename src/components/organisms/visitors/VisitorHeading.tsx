import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/atoms/Avatar';
import { ListRow } from '@/components/molecules/ListRow';

type VisitorHeadingProps = Pick<
  ComponentProps<typeof ListRow>,
  'subtitle' | 'titleVariant' | 'trailing'
> & { name: string };

/** The window width divided by the font scale, below which a long name needs the avatar's space. */
const MIN_AVATAR_WIDTH = 260;

export function VisitorHeading({
  name,
  ...rowProps
}: VisitorHeadingProps): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const hasAvatar = width / fontScale >= MIN_AVATAR_WIDTH;
  return (
    <ListRow
      isFlush
      leading={hasAvatar && <Avatar name={name} size={44} />}
      title={name}
      {...rowProps}
    />
  );
}
