import type { MediaKind } from '@/device/media';
import type { LocalMedia } from '@/outbox/uploads/types';

import { createSampleMedia, encodeDataUri } from '../../dev/device/sampleMedia';
import { flushUpdates } from './clock';
import { startRuntime, type TestPhone } from './startRuntime';

export const PARENT_ID = '7d0c5a52-0000-4000-8000-000000000001';

/** Its period does not divide the chunk size, so a misplaced chunk shows. */
export function createContent(byteCount: number): Uint8Array {
  return new Uint8Array(byteCount).map((_, index) => index % 251);
}

export async function startOffline(): Promise<TestPhone> {
  const phone = await startRuntime();
  await phone.setOffline(true);
  return phone;
}

export function importFile(
  { runtime }: TestPhone,
  content = createContent(100),
  kind: MediaKind = 'photo',
): Promise<LocalMedia> {
  const uri = encodeDataUri(content, 'application/octet-stream');
  return runtime.uploads.importFile(createSampleMedia(kind, { uri }));
}

export function enqueueFiles(
  { runtime }: TestPhone,
  files: LocalMedia[],
): Promise<void> {
  return flushUpdates(() =>
    runtime.uploads.enqueue(files, {
      label: 'Theft report',
      parentId: PARENT_ID,
      parentType: 'incident',
    }),
  );
}

export async function enqueueFile(
  phone: TestPhone,
  content?: Uint8Array,
  kind?: MediaKind,
): Promise<LocalMedia> {
  const file = await importFile(phone, content, kind);
  await enqueueFiles(phone, [file]);
  return file;
}
