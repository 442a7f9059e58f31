import { base64 } from '@scure/base';

import type { CapturedMedia, MediaKind } from '@/device/media';

import samples from './samples.json';

const SAMPLE_DURATION_MS = 3_000;

/** The stand-ins represent every file as a base64 data URI. */
export function decodeDataUri(uri: string): Uint8Array {
  return base64.decode(uri.slice(uri.indexOf(',') + 1));
}

export function encodeDataUri(bytes: Uint8Array, mimeType: string): string {
  return `data:${mimeType};base64,${base64.encode(bytes)}`;
}

/** Describes a real JPEG, MP4 or M4A file. `sizeBytes` follows `uri`. */
export function createSampleMedia(
  kind: MediaKind,
  overrides: Partial<CapturedMedia> = {},
): CapturedMedia {
  const uri = overrides.uri ?? samples[kind];
  return {
    durationMs: kind === 'photo' ? null : SAMPLE_DURATION_MS,
    kind,
    mimeType: uri.slice('data:'.length, uri.indexOf(';')),
    sizeBytes: decodeDataUri(uri).length,
    uri,
    ...overrides,
  };
}
