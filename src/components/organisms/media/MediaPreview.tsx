import { useState, type ReactElement } from 'react';

import type { MediaEntry } from '@/hooks/media/mediaEntry';

import { MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';

interface MediaPreviewProps {
  item: MediaEntry;
  size?: number;
  title?: string;
}

/** One thumbnail for a list row, which opens the viewer. */
export function MediaPreview({
  item,
  size = 64,
  title,
}: MediaPreviewProps): ReactElement {
  // An id, because a list recycles this component for other items.
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      <MediaTile item={item} onPress={() => setOpenId(item.id)} size={size} />
      {openId === item.id && (
        <MediaViewer
          items={[item]}
          onClose={() => setOpenId(null)}
          title={title}
        />
      )}
    </>
  );
}
