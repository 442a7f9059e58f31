import type { MediaSource } from './media';

export class DownloadError extends Error {
  constructor(readonly status: number) {
    super(`Download failed with HTTP status ${status}.`);
  }
}

/**
 * The app's private media directory, which backups exclude. Persist a file's
 * name and never its URI, because iOS moves the directory on every update.
 */
export interface Files {
  /** Deletes every stored, cached and temporary file, except `keptFileNames`. */
  deleteAllFiles(keptFileNames?: string[]): Promise<void>;
  /** Succeeds when the file is already gone. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes a captured or downloaded file. Succeeds when it is already gone. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /**
   * Streams `source` to a temporary file named `fileName` and returns its URI.
   * Rejects with `DownloadError` when the server refuses.
   */
  downloadFile(source: MediaSource, fileName: string): Promise<string>;
  /** Rejects when the file is missing. */
  getSize(fileName: string): Promise<number>;
  getUri(fileName: string): string;
  /** Copies a temporary file into the directory and returns its new name. */
  importFile(uri: string): Promise<string>;
  listFileNames(): Promise<string[]>;
  /** Returns exactly `length` bytes, or fewer at the end of the file. */
  readChunk(
    fileName: string,
    offset: number,
    length: number,
  ): Promise<ArrayBuffer>;
}

export interface SharedFile {
  mimeType: string;
  title: string;
  /** From `Files.downloadFile`. */
  uri: string;
}

export interface Sharing {
  /** Opens the share sheet. Also resolves when the user dismisses it. */
  shareFile(file: SharedFile): Promise<void>;
}
