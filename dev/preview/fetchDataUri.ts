import { DownloadError } from '@/device/files';
import type { MediaSource } from '@/device/media';

import { encodeDataUri } from '../device/sampleMedia';

/** A browser's media elements cannot send headers, so the preview fetches for them. */
export async function fetchDataUri({
  headers,
  uri,
}: MediaSource): Promise<string> {
  const response = await fetch(uri, { cache: 'no-store', headers });
  if (!response.ok) {
    throw new DownloadError(response.status);
  }
  const blob = await response.blob();
  return encodeDataUri(new Uint8Array(await blob.arrayBuffer()), blob.type);
}
