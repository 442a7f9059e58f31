import { useDevice } from '@/hooks/app/useRuntime';
import type { LocalMedia } from '@/outbox/uploads/types';

import { toDraftEntry, type MediaEntry } from './mediaEntry';

/** The entries of files that have not been enqueued yet. */
export function useDraftMedia(localFiles: LocalMedia[]): MediaEntry[] {
  const { files } = useDevice();
  return localFiles.map((file) => toDraftEntry(file, files));
}
