import type { SharedFile, Sharing } from '@/device/files';

export class FakeSharing implements Sharing {
  /** Each `uri` is a data URI of the file's bytes. */
  readonly history: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.history.push(file);
  }
}
