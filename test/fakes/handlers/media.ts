import type { Schemas } from '@/data/types';
import type { MediaItem } from '@/outbox/uploads/types';

import { createMediaItem } from '../../factories/media';
import { Refusal, requireRecord, type Handlers } from '../routes';

/** An item as the phone announced it, and the bytes that have arrived. */
interface FakeUpload extends Pick<
  MediaItem,
  'bytes' | 'id' | 'kind' | 'parentId' | 'parentType'
> {
  content: Uint8Array;
}

export function createMediaRecords() {
  return { uploads: [] as FakeUpload[] };
}

function getStatus({ content, ...fields }: FakeUpload): Schemas['Upload'] {
  const uploadState = content.length === fields.bytes ? 'uploaded' : 'pending';
  return {
    item: createMediaItem({ ...fields, uploadState }),
    offset: content.length,
  };
}

export const mediaHandlers: Handlers = {
  'DELETE /media/{id}/upload': ({ params }, records) => {
    records.uploads = records.uploads.filter(({ id }) => id !== params.id);
  },
  'GET /media/{id}': () => '',
  'GET /media/{id}/thumbnail': () => '',
  'GET /media/{id}/upload': ({ params }, { uploads }) =>
    getStatus(requireRecord(uploads, params.id)),
  'PATCH /media/{id}/upload': ({ body, headers, params }, { uploads }) => {
    const upload = requireRecord(uploads, params.id);
    if (Number(headers['Upload-Offset']) !== upload.content.length) {
      throw new Refusal(409, { code: 'offset_mismatch' });
    }
    const chunk = new Uint8Array(body as ArrayBuffer);
    upload.content = new Uint8Array([...upload.content, ...chunk]);
  },
  'POST /media': ({ body }, { uploads }) => {
    const { queuedDurationMs, shouldRestart, thumbnail, ...fields } = body;
    if (!uploads.some(({ id }) => id === body.id)) {
      uploads.push({ ...fields, content: new Uint8Array() });
    }
    return getStatus(requireRecord(uploads, body.id));
  },
};
