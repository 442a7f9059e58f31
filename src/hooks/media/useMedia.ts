import { shallowEqual, useSelector } from 'react-redux';

import { useDevice } from '@/hooks/app/useRuntime';
import type { MediaItem } from '@/outbox/uploads/types';
import type { RootState } from '@/store/reducer';
import { selectRecentMediaItems, selectUploads } from '@/store/slices/uploads';

import { toServerEntry, toUploadEntry, type MediaEntry } from './mediaEntry';

/** Renders again only when one of this parent's children changes. */
function useChildren<Child extends { parentId: string }>(
  selectAll: (state: RootState) => Child[],
  parentId: string,
): Child[] {
  return useSelector(
    (state: RootState) =>
      selectAll(state).filter((child) => child.parentId === parentId),
    shallowEqual,
  );
}

/** A record's media on the server, merged with this phone's unfinished uploads. */
export function useMedia(
  parentId: string,
  serverItems: MediaItem[] = [],
): MediaEntry[] {
  const { files } = useDevice();
  const recentItems = useChildren(selectRecentMediaItems, parentId);
  const uploads = useChildren(selectUploads, parentId);
  const entries = [
    ...[...serverItems, ...recentItems].map(toServerEntry),
    ...uploads.map((upload) => toUploadEntry(upload, files)),
  ];
  // A Map keeps the first position of each id, with its last value.
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}
