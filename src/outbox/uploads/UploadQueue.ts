import type { AxiosInstance } from 'axios';

import type { Files } from '@/device/files';
import type { KeyValueStorage } from '@/device/storage';
import { ignoreError } from '@/utils/async';

import { readItems } from '../OutboxStorage';
import { isDue, scheduleNextAttempt } from '../retrySchedule';
import { sendUploadRequest, type UploadResult } from './sendUploadRequest';
import {
  getFileNames,
  type LocalMedia,
  type MediaItem,
  type StoredUpload,
  type Upload,
  type UploadTarget,
} from './types';

export interface UploadQueueOptions {
  files: Files;
  getSignedInUserId(): string | undefined;
  http: AxiosInstance;
  isAlertSending(): boolean;
  isParentQueued(parentId: string): boolean;
  onChange(uploads: Upload[]): void;
  /** Runs before the upload leaves the list that `onChange` reports. */
  onUploaded(item: MediaItem): void;
  storage: KeyValueStorage;
}

const KEY_PREFIX = 'upload.';
const UNATTEMPTED = {
  attemptCount: 0,
  nextAttemptAt: 0,
  nextRequest: 'create',
  offset: 0,
} as const;

/**
 * Every file is announced before any is sent, so that other phones list it and
 * its slot in the parent is reserved. Then a photo overtakes a long video.
 */
function getPriority({ byteCount, nextRequest, offset }: Upload): number {
  return nextRequest === 'chunk' ? byteCount - offset : 0;
}

/** The durable queue of files. It has at most one request in flight. */
export class UploadQueue {
  uploads: Upload[] = [];

  private activeRequest: { controller: AbortController; id: string } | null =
    null;
  private isRetryRequested = false;
  private lastSequence = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: UploadQueueOptions) {}

  async load(): Promise<void> {
    const storedUploads = await readItems<StoredUpload>(
      this.options.storage,
      KEY_PREFIX,
    );
    storedUploads.sort((a, b) => a.sequence - b.sequence);
    this.lastSequence = storedUploads.at(-1)?.sequence ?? 0;
    this.setUploads(
      storedUploads.map((upload) => ({ ...upload, ...UNATTEMPTED })),
    );
  }

  /** Rejects if a write fails. A repeated call adds only the files that are missing. */
  async enqueue(
    files: LocalMedia[],
    target: UploadTarget,
    userId: string,
  ): Promise<void> {
    try {
      for (const file of files.filter(({ id }) => !this.findUpload(id))) {
        const upload: Upload = {
          ...file,
          ...target,
          ...UNATTEMPTED,
          enqueuedAt: Date.now(),
          failureReason: null,
          formatVersion: 1,
          sequence: ++this.lastSequence,
          userId,
        };
        await this.writeUpload(upload);
        this.setUploads([
          ...this.uploads.filter(({ id }) => id !== file.id),
          upload,
        ]);
      }
    } finally {
      this.sendDueItems();
    }
  }

  /** Safe to call at any time: timers can stop while the app is in the background. */
  sendDueItems(): void {
    clearTimeout(this.timer);
    if (this.options.isAlertSending()) {
      // On a slow uplink, even one chunk would delay the alert by seconds.
      this.activeRequest?.controller.abort();
      return;
    }
    if (this.activeRequest) {
      return;
    }
    const now = Date.now();
    const userId = this.options.getSignedInUserId();
    const candidates = this.uploads.filter(
      (upload) =>
        upload.userId === userId &&
        upload.failureReason === null &&
        !this.options.isParentQueued(upload.parentId),
    );
    const [nextUpload] = candidates
      .filter((upload) => isDue(upload.nextAttemptAt, now))
      .sort((a, b) => getPriority(a) - getPriority(b));
    if (nextUpload) {
      void this.sendRequest(nextUpload);
    } else {
      this.timer = scheduleNextAttempt(candidates, now, () =>
        this.sendDueItems(),
      );
    }
  }

  /** Makes every pending upload due. One in flight is repeated at once if it fails. */
  retryNow(): void {
    this.isRetryRequested = true;
    this.setUploads(
      this.uploads.map((upload) => ({ ...upload, nextAttemptAt: 0 })),
    );
    this.sendDueItems();
  }

  retryFailedUpload(id: string): void {
    if (this.findUpload(id)?.failureReason) {
      this.updateUpload(id, {
        ...UNATTEMPTED,
        failureReason: null,
        nextRequest: 'restart',
      });
      this.sendDueItems();
    }
  }

  /** Removes the matching uploads and their files. */
  async removeUploads(predicate: (upload: Upload) => boolean): Promise<void> {
    const { files, storage } = this.options;
    const removedUploads = this.uploads.filter(predicate);
    this.setUploads(this.uploads.filter((upload) => !predicate(upload)));
    if (this.activeRequest && !this.findUpload(this.activeRequest.id)) {
      this.activeRequest.controller.abort();
    }
    await Promise.all(
      removedUploads.map(async (upload) => {
        await storage.removeItem(KEY_PREFIX + upload.id);
        await Promise.all(
          getFileNames(upload).map((name) => files.deleteFile(name)),
        );
      }),
    );
  }

  private async sendRequest(upload: Upload): Promise<void> {
    const { files, http } = this.options;
    const controller = new AbortController();
    this.activeRequest = { controller, id: upload.id };
    this.isRetryRequested = false;
    const { signal } = controller;
    const result = await sendUploadRequest(upload, { files, http, signal });
    this.activeRequest = null;
    this.applyResult(upload.id, result);
    this.sendDueItems();
  }

  private applyResult(id: string, result: UploadResult): void {
    if ('changes' in result) {
      this.updateUpload(id, {
        ...result.changes,
        ...(this.isRetryRequested && { nextAttemptAt: 0 }),
      });
    } else if (this.findUpload(id)) {
      this.options.onUploaded(result.uploadedItem);
      // If the removal fails, the next start finds the upload finished.
      this.removeUploads((upload) => upload.id === id).catch(ignoreError);
    }
  }

  private updateUpload(id: string, changes: Partial<Upload>): void {
    this.setUploads(
      this.uploads.map((upload) =>
        upload.id === id ? { ...upload, ...changes } : upload,
      ),
    );
    const upload = this.findUpload(id);
    if (upload && 'failureReason' in changes) {
      // If this write fails, the stored upload keeps its earlier state.
      this.writeUpload(upload).catch(ignoreError);
    }
  }

  private writeUpload(upload: Upload): Promise<void> {
    const { attemptCount, nextAttemptAt, nextRequest, offset, ...stored } =
      upload;
    return this.options.storage.setItem(
      KEY_PREFIX + upload.id,
      JSON.stringify(stored),
    );
  }

  private findUpload(id: string): Upload | undefined {
    return this.uploads.find((upload) => upload.id === id);
  }

  private setUploads(uploads: Upload[]): void {
    this.uploads = uploads;
    this.options.onChange(uploads);
  }
}
