import { useState } from 'react';

import { INCIDENT_LIMITS } from '@/data/services/incidents';
import type { CapturedMedia, PickRequest } from '@/device/media';
import type { PermissionName } from '@/device/system';
import { useUser } from '@/hooks/account/useUser';
import { useDevice, useRuntime } from '@/hooks/app/useRuntime';
import type { LocalMedia } from '@/outbox/uploads/types';
import { selectUser } from '@/store/slices/session';
import { ignoreError } from '@/utils/async';
import { MEDIA_LIMITS, MediaLimitError } from '@/utils/media';

import { useAudioRecording, type AudioRecording } from './useAudioRecording';

export type CaptureSource = 'audio' | 'library' | 'photo' | 'video';

export interface MediaCaptureOptions {
  itemCount: number;
  onAdd: (file: LocalMedia) => unknown;
}

interface MediaCapture {
  captureMedia: (source: CaptureSource) => Promise<void>;
  deniedPermission: PermissionName | null;
  dismissPermission: () => void;
  errorMessage: string | undefined;
  isImporting: boolean;
  recording: AudioRecording;
}

const COUNT_LIMIT_MESSAGE = `An incident can have up to ${INCIDENT_LIMITS.mediaCount} photos, videos and recordings.`;
const IMPORT_FAILURE_MESSAGE =
  "Couldn't save that on your phone. Free some space and try again.";

const SOURCES: Record<
  CaptureSource,
  { deviceName: string; permission?: PermissionName }
> = {
  audio: { deviceName: 'microphone', permission: 'microphone' },
  library: { deviceName: 'library' },
  photo: { deviceName: 'camera', permission: 'camera' },
  video: { deviceName: 'camera', permission: 'camera' },
};

/** Picks, captures or records media, and hands each file within the limits to `onAdd`. */
export function useMediaCapture({
  itemCount,
  onAdd,
}: MediaCaptureOptions): MediaCapture {
  const { store, uploads } = useRuntime();
  const { id: userId } = useUser();
  const { files, mediaPicker, permissions } = useDevice();
  const [deniedPermission, setDeniedPermission] =
    useState<PermissionName | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isImporting, setIsImporting] = useState(false);
  const recording = useAudioRecording({
    onFailure: () =>
      setErrorMessage("The recording couldn't be saved. Try again."),
    onRecorded: (captured) => importItems([captured]),
  });
  const freeCount = INCIDENT_LIMITS.mediaCount - itemCount;

  async function importItem(item: CapturedMedia): Promise<void> {
    const file = await uploads.importFile(item);
    // The session can end while the camera is open or the recorder is running.
    const isSameUser = selectUser(store.getState())?.id === userId;
    await (isSameUser ? onAdd(file) : uploads.removeFile(file));
  }

  /** One refused item does not keep the others out. */
  async function importItems(items: CapturedMedia[]): Promise<void> {
    setIsImporting(true);
    let addedCount = 0;
    for (const item of items) {
      if (addedCount >= freeCount) {
        setErrorMessage(COUNT_LIMIT_MESSAGE);
        files.deleteTemporaryFile(item.uri).catch(ignoreError);
        continue;
      }
      try {
        await importItem(item);
        addedCount += 1;
      } catch (error) {
        setErrorMessage(
          error instanceof MediaLimitError
            ? error.message
            : IMPORT_FAILURE_MESSAGE,
        );
      }
    }
    setIsImporting(false);
  }

  async function openSource(source: CaptureSource): Promise<void> {
    const { permission } = SOURCES[source];
    if (
      permission &&
      (await permissions.requestPermission(permission)) !== 'granted'
    ) {
      setDeniedPermission(permission);
    } else if (source === 'audio') {
      await recording.startRecording();
    } else {
      const { maxDurationMs } = MEDIA_LIMITS.video;
      const request: PickRequest =
        source === 'library'
          ? { kind: 'photoOrVideo', maxCount: freeCount, source }
          : { kind: source, maxDurationMs, source: 'camera' };
      await importItems(await mediaPicker.pickMedia(request));
    }
  }

  return {
    async captureMedia(source) {
      setDeniedPermission(null);
      if (freeCount <= 0) {
        setErrorMessage(COUNT_LIMIT_MESSAGE);
        return;
      }
      setErrorMessage(undefined);
      await openSource(source).catch(() =>
        setErrorMessage(
          `Couldn't open the ${SOURCES[source].deviceName}. Try again.`,
        ),
      );
    },
    deniedPermission,
    dismissPermission: () => setDeniedPermission(null),
    errorMessage,
    isImporting,
    recording,
  };
}
