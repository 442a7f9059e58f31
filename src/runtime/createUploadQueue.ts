import { shallowEqual } from 'react-redux';

import { api, type CacheTag } from '@/data/api';
import { getCreatedRecordId, isAlertItem } from '@/outbox/items';
import type { MediaItem } from '@/outbox/uploads/types';
import { UploadQueue } from '@/outbox/uploads/UploadQueue';
import {
  completeUpload,
  selectUploads,
  setUploads,
} from '@/store/slices/uploads';

import type { RuntimeContext } from './context';

type Dependencies = Pick<
  RuntimeContext,
  'client' | 'credentials' | 'device' | 'outbox' | 'store'
>;

export const PARENT_TAGS: Record<MediaItem['parentType'], CacheTag> = {
  gate: 'Gate',
  incident: 'Incident',
};

/** Connects the upload queue to the outbox, and mirrors it into the store. */
export function createUploadQueue({
  client,
  credentials,
  device,
  outbox,
  store,
}: Dependencies): UploadQueue {
  const getSignedInUserId = (): string | undefined =>
    credentials.current?.user.id;

  const uploadQueue = new UploadQueue({
    files: device.files,
    getSignedInUserId,
    http: client.authorized,
    isAlertSending: () =>
      outbox.items.some((item) => isAlertItem(item) && item.isSending),
    isParentQueued: (parentId) =>
      outbox.items.some((item) => getCreatedRecordId(item) === parentId),
    onChange(uploads) {
      const ownUploads = uploads.filter(
        ({ userId }) => userId === getSignedInUserId(),
      );
      if (!shallowEqual(ownUploads, selectUploads(store.getState()))) {
        store.dispatch(setUploads(ownUploads));
      }
    },
    onUploaded(item) {
      store.dispatch(completeUpload(item));
      store.dispatch(api.util.invalidateTags([PARENT_TAGS[item.parentType]]));
    },
    storage: device.storage,
  });
  outbox.dependentQueue = uploadQueue;
  return uploadQueue;
}
