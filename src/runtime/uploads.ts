import { v4 as createUuid } from 'uuid';

import { formatBearer } from '@/data/client';
import type { CapturedMedia, MediaSource } from '@/device/media';
import {
  getFileNames,
  type LocalMedia,
  type UploadTarget,
} from '@/outbox/uploads/types';
import { ignoreError } from '@/utils/async';
import { checkMediaLimits, MediaLimitError } from '@/utils/media';

import type { RuntimeContext } from './context';
import { PARENT_TAGS } from './createUploadQueue';
import type { Session } from './session';

export interface Uploads {
  /** Removes an unfinished upload from the phone and from the server. */
  discardUpload(uploadId: string): Promise<void>;
  /**
   * Takes over `files`, and rejects if they could not be stored. Enqueue the
   * outbox entry that creates their parent first: they wait for it.
   */
  enqueue(files: LocalMedia[], target: UploadTarget): Promise<void>;
  /** Resolves a path on the API, with the current access token. */
  getSource(path: string): MediaSource;
  /** Moves a temporary file into the media directory. Rejects with `MediaLimitError`. */
  importFile(captured: CapturedMedia): Promise<LocalMedia>;
  /** Deletes a file that leaves a draft without being enqueued. */
  removeFile(file: LocalMedia): Promise<void>;
  /** Like `getSource`, after a request that refreshes an expired token. */
  renewSource(path: string): Promise<MediaSource>;
  retryUpload(uploadId: string): void;
}

export function createUploads(
  { client, credentials, device, outbox, uploadQueue }: RuntimeContext,
  session: Session,
): Uploads {
  const { config, files, mediaPicker } = device;

  session.onSignOut(async (userId) => {
    const removal = uploadQueue.removeUploads(
      (upload) => upload.userId === userId,
    );
    // What remains belongs to other users, whose sessions have expired.
    const keptFileNames = uploadQueue.uploads.flatMap(getFileNames);
    await removal.finally(() => files.deleteAllFiles(keptFileNames));
  });

  function importTemporaryFile(uri: string): Promise<string> {
    return files
      .importFile(uri)
      .finally(() => files.deleteTemporaryFile(uri).catch(ignoreError));
  }

  function importThumbnail(videoFileName: string): Promise<string | null> {
    return mediaPicker
      .createVideoThumbnail(files.getUri(videoFileName))
      .then(importTemporaryFile)
      .catch(() => null);
  }

  function getSource(path: string): MediaSource {
    const accessToken = credentials.current?.accessToken ?? '';
    return {
      headers: { Authorization: formatBearer(accessToken) },
      uri: config.apiUrl + path,
    };
  }

  function requireUser(): { organisationId: string; userId: string } {
    const user = credentials.current?.user;
    if (!user) {
      throw new Error('Cannot change the upload queue: no user is signed in');
    }
    return { organisationId: user.organisationId, userId: user.id };
  }

  return {
    async discardUpload(uploadId) {
      const upload = uploadQueue.uploads.find(({ id }) => id === uploadId);
      if (!upload) {
        return;
      }
      // Frees the item's slot in its parent, whenever the phone is next online.
      await outbox.enqueue(
        {
          groupId: uploadId,
          invalidatedTags: [PARENT_TAGS[upload.parentType]],
          isHidden: true,
          kind: 'upload.cancel',
          label: upload.label,
          request: {
            data: undefined,
            method: 'DELETE',
            url: `/media/${uploadId}/upload`,
          },
        },
        { ...requireUser(), alertToken: null },
      );
      await uploadQueue.removeUploads(({ id }) => id === uploadId);
    },

    enqueue: async (localFiles, target) =>
      uploadQueue.enqueue(localFiles, target, requireUser().userId),

    getSource,

    async importFile(captured) {
      const { durationMs, kind, uri } = captured;
      try {
        checkMediaLimits(captured);
        const fileName = await files.importFile(uri);
        const file: LocalMedia = {
          byteCount: await files.getSize(fileName),
          durationMs,
          fileName,
          id: createUuid(),
          kind,
          thumbnailFileName:
            kind === 'video' ? await importThumbnail(fileName) : null,
        };
        files.deleteTemporaryFile(uri).catch(ignoreError);
        return file;
      } catch (error) {
        // After any other failure the caller may try again with the same file.
        if (error instanceof MediaLimitError) {
          files.deleteTemporaryFile(uri).catch(ignoreError);
        }
        throw error;
      }
    },

    async removeFile(file) {
      if (!uploadQueue.uploads.some(({ id }) => id === file.id)) {
        await Promise.all(
          getFileNames(file).map((name) => files.deleteFile(name)),
        );
      }
    },

    async renewSource(path) {
      await client.authorized.get(path, { headers: { Range: 'bytes=0-0' } });
      return getSource(path);
    },

    retryUpload: (uploadId) => uploadQueue.retryFailedUpload(uploadId),
  };
}
