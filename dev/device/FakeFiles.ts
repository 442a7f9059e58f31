import { DownloadError, type Files } from '@/device/files';
import type { MediaSource } from '@/device/media';

import { FakeStorage } from './FakeStorage';
import { createSampleMedia, decodeDataUri } from './sampleMedia';

async function getSamplePhotoUri(): Promise<string> {
  return createSampleMedia('photo').uri;
}

/** Keeps each file in `storage`, as a data URI under its name. */
export class FakeFiles implements Files {
  readonly downloads: { fileName: string; source: MediaSource }[] = [];
  /** An HTTP status with which the next download is refused. */
  nextDownloadStatus: number | null = null;

  constructor(
    readonly storage = new FakeStorage(),
    private readonly fetchDataUri: (
      source: MediaSource,
    ) => Promise<string> = getSamplePhotoUri,
  ) {}

  async deleteAllFiles(keptFileNames: string[] = []): Promise<void> {
    for (const fileName of await this.listFileNames()) {
      if (!keptFileNames.includes(fileName)) {
        await this.deleteFile(fileName);
      }
    }
  }

  deleteFile(fileName: string): Promise<void> {
    return this.storage.removeItem(fileName);
  }

  async deleteTemporaryFile(_uri: string): Promise<void> {}

  async downloadFile(source: MediaSource, fileName: string): Promise<string> {
    this.downloads.push({ fileName, source });
    const status = this.nextDownloadStatus;
    this.nextDownloadStatus = null;
    if (status !== null) {
      throw new DownloadError(status);
    }
    return this.fetchDataUri(source);
  }

  async getSize(fileName: string): Promise<number> {
    return this.readBytes(fileName).length;
  }

  getUri(fileName: string): string {
    return this.storage.entries[fileName] ?? 'data:,';
  }

  async importFile(uri: string): Promise<string> {
    const fileName = Math.random().toString(36).slice(2);
    await this.storage.setItem(fileName, uri);
    return fileName;
  }

  async listFileNames(): Promise<string[]> {
    return [...(await this.storage.getAllKeys())];
  }

  async readChunk(
    fileName: string,
    offset: number,
    length: number,
  ): Promise<ArrayBuffer> {
    return this.readBytes(fileName).slice(offset, offset + length).buffer;
  }

  private readBytes(fileName: string): Uint8Array {
    const uri = this.storage.entries[fileName];
    if (uri === undefined) {
      throw new Error(`File "${fileName}" does not exist.`);
    }
    return decodeDataUri(uri);
  }
}
